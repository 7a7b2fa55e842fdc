export { MedicationEditor as default } from '@/components/health/MedicationEditor';
