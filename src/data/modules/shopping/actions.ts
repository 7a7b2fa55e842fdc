import { currentTexts } from '@/data/services/context';
import { commitWithUndo, saveRecord } from '@/data/storage/actions';
import { withoutRecords } from '@/data/storage/records';
import { useStore } from '@/data/storage/store';
import { newId } from '@/lib/platform/ids';

import { itemsOf } from './items';
import { shoppingMessages } from './messages';
import type { ShoppingItem } from './schema';

export type ItemEntry = Pick<ShoppingItem, 'text' | 'qty'>;

/** A new item goes first, where it shows beneath the entry field while the keyboard is open. */
export function addItem(listId: string, { text, qty }: ItemEntry): void {
  const { open, checked } = itemsOf(useStore.getState().shoppingItems, listId);
  const order = Math.min(open[0]?.order ?? 0, checked[0]?.order ?? 0) - 1;
  saveRecord('shoppingItems', { id: newId(), listId, text, ...(qty && { qty }), checked: false, order });
}

export function toggleItem(item: ShoppingItem): void {
  saveRecord('shoppingItems', { ...item, checked: !item.checked });
}

export function clearChecked(listId: string): void {
  const state = useStore.getState();
  const ids = itemsOf(state.shoppingItems, listId).checked.map(({ id }) => id);
  commitWithUndo(
    currentTexts(shoppingMessages).cleared(ids.length),
    withoutRecords(state, 'shoppingItems', ids),
  );
}
