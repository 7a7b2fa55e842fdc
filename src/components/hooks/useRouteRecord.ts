import { type Href, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { RecordOf } from '@/data/registry';
import { type EntityName, findRecord } from '@/data/storage/records';
import { useStore } from '@/data/storage/store';

/** The record that a screen is about, by the route's `id`. Once it is deleted, the screen gives way to `list`. */
export function useRouteRecord<Name extends EntityName>(
  collection: Name,
  list: Href,
): RecordOf<Name> | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const record = useStore((state) => findRecord(state, collection, id));
  const shouldLeave = useIsFocused() && !record;
  useEffect(() => {
    if (shouldLeave) router.dismissTo(list);
  }, [shouldLeave, list]);
  return record;
}
