export { StatisticsScreen as StatisticsRoute } from './StatisticsScreen';
