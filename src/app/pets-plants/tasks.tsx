export { SubjectScreen as default } from '@/components/care/SubjectScreen';
