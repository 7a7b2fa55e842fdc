import { modules } from '@/data/registry';
import { currentTexts } from '@/data/services/context';
import { commitWithUndo } from '@/data/storage/actions';
import type { Patch } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';

import { withCompletion } from './completions';
import { agendaMessages } from './messages';
import type { AgendaItem } from './missed';
import type { Occurrence, Outcome } from './plan';

function settled(occurrence: Occurrence, outcome: Outcome | undefined): Patch {
  const state = useStore.getState();
  const module = modules.find(({ name }) => name === occurrence.plan.sourceModule);
  return (
    module?.settle?.(state, occurrence, outcome) ?? {
      completions: withCompletion(state.completions, occurrence, outcome),
    }
  );
}

/** Sets or, without an outcome, clears how an occurrence ended. It offers no undo. */
export function settleOccurrence(occurrence: Occurrence, outcome: Outcome | undefined): void {
  commit(settled(occurrence, outcome));
}

function settleWithUndo(item: AgendaItem, verb: string, outcome: Outcome | undefined): void {
  // A row that stands for several missed days clears them all.
  const recorded = outcome && item.missedCount ? { ...outcome, clearsEarlier: true } : outcome;
  commitWithUndo(`${verb}: ${item.plan.title}`, settled(item, recorded));
}

export function completeOccurrence(item: AgendaItem, now: Date): void {
  const { doneLabel } = item.plan.type;
  const verb = doneLabel ? currentTexts(doneLabel) : currentTexts(agendaMessages).done;
  settleWithUndo(item, verb, { doneAt: now.toISOString() });
}

export function skipOccurrence(item: AgendaItem, now: Date): void {
  settleWithUndo(item, currentTexts(agendaMessages).skipped, { doneAt: now.toISOString(), skipped: true });
}

export function reopenOccurrence(item: AgendaItem): void {
  settleWithUndo(item, currentTexts(agendaMessages).reopened, undefined);
}
