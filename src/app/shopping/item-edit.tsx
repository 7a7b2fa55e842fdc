export { ItemEditor as default } from '@/components/shopping/ItemEditor';
