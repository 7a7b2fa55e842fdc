export { VehiclesScreen as default } from '@/components/vehicle/VehiclesScreen';
