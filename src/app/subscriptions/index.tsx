export { SubscriptionsScreen as default } from '@/components/subscriptions/SubscriptionsScreen';
