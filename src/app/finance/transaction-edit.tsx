export { TransactionEditor as default } from '@/components/finance/TransactionEditor';
