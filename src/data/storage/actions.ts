import type { CollectionName, RecordOf } from '@/data/registry';
import { currentTexts } from '@/data/services/context';
import { showNotice } from '@/data/services/notices';
import { commonMessages } from '@/lib/i18n/common';

import { type EntityName, type Patch, reverted, withoutRecords, withRecord } from './records';
import { commit, useStore } from './store';

/** Commits the change, and offers to take it back. */
export function commitWithUndo(message: string, patch: Patch): void {
  const before = useStore.getState();
  commit(patch);
  const after = { ...before, ...patch };
  showNotice(message, () => commit(reverted(before, after, useStore.getState())));
}

export function saveRecord<Name extends CollectionName>(name: Name, record: RecordOf<Name>): void {
  commit(withRecord(useStore.getState(), name, record));
}

export function deleteRecord(name: EntityName, id: string, title: string): void {
  commitWithUndo(
    currentTexts(commonMessages).deleted(title),
    withoutRecords(useStore.getState(), name, [id]),
  );
}
