export { TaskEditor as default } from '@/components/care/TaskEditor';
