export { PauseEditor as default } from '@/components/reminders/PauseEditor';
