import { modules } from '@/data/registry';
import { currentTexts } from '@/data/services/context';
import { commitWithUndo } from '@/data/storage/actions';
import type { Patch } from '@/data/storage/records';
import { commit, useStore } from '@/data/storage/store';

import { withCompletion } from './completions';
import { agendaMessages } from './messages';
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

/** A tick by the user. On a row that stands for several missed days, it clears them all. */
export function completeOccurrence(occurrence: Occurrence, now: Date, clearsEarlier: boolean = false): void {
  const { title, type } = occurrence.plan;
  const outcome = { doneAt: now.toISOString(), ...(clearsEarlier && { clearsEarlier }) };
  const verb = type.doneLabel ? currentTexts(type.doneLabel) : currentTexts(agendaMessages).done;
  commitWithUndo(`${verb}: ${title}`, settled(occurrence, outcome));
}

export function skipOccurrence(occurrence: Occurrence, now: Date, clearsEarlier: boolean = false): void {
  const outcome = { doneAt: now.toISOString(), skipped: true, ...(clearsEarlier && { clearsEarlier }) };
  commitWithUndo(
    `${currentTexts(agendaMessages).skipped}: ${occurrence.plan.title}`,
    settled(occurrence, outcome),
  );
}

export function reopenOccurrence(occurrence: Occurrence): void {
  const message = `${currentTexts(agendaMessages).reopened}: ${occurrence.plan.title}`;
  commitWithUndo(message, settled(occurrence, undefined));
}
