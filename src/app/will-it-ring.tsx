export { WillItRingScreen as default } from '@/components/alerts/WillItRingScreen';
