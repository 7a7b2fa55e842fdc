export { StatisticsRoute as default } from '@/components/finance/statistics/StatisticsRoute';
