export { HistoryScreen as default } from '@/components/reminders/HistoryScreen';
