export { ShoppingListScreen as default } from '@/components/shopping/ShoppingListScreen';
