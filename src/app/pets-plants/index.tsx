export { CareScreen as default } from '@/components/care/CareScreen';
