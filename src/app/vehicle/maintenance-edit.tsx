export { MaintenanceEditor as default } from '@/components/vehicle/MaintenanceEditor';
