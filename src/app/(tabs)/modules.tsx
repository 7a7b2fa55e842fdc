export { ModulesScreen as default } from '@/components/modules/ModulesScreen';
