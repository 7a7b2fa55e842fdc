export { DebtEditor as default } from '@/components/finance/DebtEditor';
