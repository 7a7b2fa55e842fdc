export { VehicleEditor as default } from '@/components/vehicle/VehicleEditor';
