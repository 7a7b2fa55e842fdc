export { MoveEditor as default } from '@/components/reminders/MoveEditor';
