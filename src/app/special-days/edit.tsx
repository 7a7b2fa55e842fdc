export { SpecialDayEditor as default } from '@/components/occasions/SpecialDayEditor';
