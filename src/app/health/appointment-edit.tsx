export { AppointmentEditor as default } from '@/components/health/AppointmentEditor';
