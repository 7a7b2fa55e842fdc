export { OccasionsScreen as default } from '@/components/occasions/OccasionsScreen';
