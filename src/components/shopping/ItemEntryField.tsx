import type { ReactNode } from 'react';

import { EntryField } from '@/components/checklist/EntryField';
import { useForm } from '@/components/form/useForm';
import { addItem, type ItemEntry } from '@/data/modules/shopping/actions';
import { shoppingItemSchema } from '@/data/modules/shopping/schema';
import { inlineKey } from '@/data/services/drafts';
import { problemsOf } from '@/lib/validation/check';

const BLANK: ItemEntry = { text: '', qty: '' };

export function ItemEntryField({ listId }: { listId: string }): ReactNode {
  const form = useForm({
    key: inlineKey(`shoppingItems:${listId}`),
    initial: BLANK,
    // Between two items the field is empty, and that is no fault.
    check: (entry) => (entry.text ? problemsOf(shoppingItemSchema.pick(['text', 'qty']), entry) : {}),
  });
  const add = (): void => {
    const entry = form.submit();
    if (!entry?.text) return;
    addItem(listId, entry);
    form.set(BLANK);
  };
  return <EntryField text={form.field('text')} quantity={form.field('qty')} onAdd={add} />;
}
