export { CyclesScreen as default } from '@/components/cycles/CyclesScreen';
