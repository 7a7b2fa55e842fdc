import { type InferType, object } from 'yup';

import { flag, id, text, title, wholeNumber } from '@/lib/validation/fields';

export const shoppingListSchema = object({ id: id(), name: title() });

export const shoppingItemSchema = object({
  id: id(),
  listId: id(),
  text: title(),
  qty: text().optional(),
  checked: flag(),
  order: wholeNumber(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
});

export type ShoppingList = InferType<typeof shoppingListSchema>;
export type ShoppingItem = InferType<typeof shoppingItemSchema>;
