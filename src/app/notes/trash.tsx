export { TrashScreen as default } from '@/components/notes/TrashScreen';
