import { phoneLock } from '../phoneLock';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const hasHardwareAsync = async () => phoneLock.hasSensor;
export const isEnrolledAsync = async () => phoneLock.level >= SecurityLevel.BIOMETRIC_WEAK;
export const getEnrolledLevelAsync = async () => phoneLock.level;
export const authenticateAsync = (options: object) => phoneLock.open(options);
export const cancelAuthenticate = async () => phoneLock.answer('user_cancel');
