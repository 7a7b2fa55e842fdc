export { TripEditor as default } from '@/components/occasions/TripEditor';
