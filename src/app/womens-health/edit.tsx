export { PeriodEditor as default } from '@/components/cycles/PeriodEditor';
