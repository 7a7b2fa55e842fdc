export { FinanceScreen as default } from '@/components/finance/FinanceScreen';
