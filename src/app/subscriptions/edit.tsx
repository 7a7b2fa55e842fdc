export { SubscriptionEditor as default } from '@/components/subscriptions/SubscriptionEditor';
