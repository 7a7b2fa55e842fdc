export { ReminderEditor as default } from '@/components/reminders/ReminderEditor';
