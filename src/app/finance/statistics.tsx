export { StatisticsScreen as default } from '@/components/finance/statistics/StatisticsScreen';
