export { randomBytes as getRandomBytes } from 'node:crypto';
