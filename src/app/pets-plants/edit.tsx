export { SubjectEditor as default } from '@/components/care/SubjectEditor';
