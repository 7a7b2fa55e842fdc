import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { ChecklistRow } from '@/components/checklist/ChecklistRow';
import { useTexts } from '@/components/hooks/context';
import { useRouteRecord } from '@/components/hooks/useRouteRecord';
import { Button, IconButton } from '@/components/ui/Button';
import { section } from '@/components/ui/CardList';
import { glyphs } from '@/components/ui/glyphs';
import { ListScreen } from '@/components/ui/ListScreen';
import { shoppingModule } from '@/data/modules/shopping';
import { clearChecked, toggleItem } from '@/data/modules/shopping/actions';
import { itemsOf } from '@/data/modules/shopping/items';
import { itemEditor, listEditor } from '@/data/modules/shopping/links';
import { shoppingMessages } from '@/data/modules/shopping/messages';
import type { ShoppingItem } from '@/data/modules/shopping/schema';
import { useStore } from '@/data/storage/store';

import { ItemEntryField } from './ItemEntryField';

function ItemRow({ item }: { item: ShoppingItem }): ReactNode {
  const t = useTexts(shoppingMessages);
  return (
    <ChecklistRow
      text={item.text}
      detail={item.qty}
      checked={item.checked}
      onToggle={() => toggleItem(item)}
      trailing={
        <IconButton
          icon={Pencil}
          tone="textThird"
          edge
          label={t.editItem(item.text)}
          onPress={() => router.push(itemEditor(item.id))}
        />
      }
      testID="shopping-item-row"
    />
  );
}

export function ShoppingListScreen(): ReactNode {
  const t = useTexts(shoppingMessages);
  const list = useRouteRecord('shoppingLists', shoppingModule.href);
  const items = useStore((state) => state.shoppingItems);
  if (!list) return null;

  const { open, checked } = itemsOf(items, list.id);
  const action = (
    <Button kind="link" label={t.clearChecked} onPress={() => clearChecked(list.id)} testID="clear-checked" />
  );
  return (
    <ListScreen<ShoppingItem>
      title={list.name}
      actions={
        <IconButton
          icon={Pencil}
          label={t.editList}
          onPress={() => router.push(listEditor(list.id))}
          testID="edit"
        />
      }
      rows={section(t.toBuy, open).concat(section(t.checked, checked, { action }))}
      renderRow={(item) => <ItemRow item={item} />}
      empty={{ icon: glyphs.shopping, title: t.noItems, hint: t.noItemsHint }}
    >
      <ItemEntryField listId={list.id} />
    </ListScreen>
  );
}
