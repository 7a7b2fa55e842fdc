export { BillEditor as default } from '@/components/finance/BillEditor';
