export { ListEditor as default } from '@/components/shopping/ListEditor';
