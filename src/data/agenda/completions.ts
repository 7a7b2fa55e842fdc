import { changedStretch } from '@/lib/changes';
import type { Day } from '@/lib/dates/days';

import type { Completion } from './completionSchema';
import type { Occurrence, Outcome, Outcomes } from './plan';

export const NO_OUTCOMES: Outcomes = new Map();

let indexed: readonly Completion[] = [];
const index = new Map<string, Map<Day, Outcome>>();

function reindex(completions: readonly Completion[]): void {
  const { removed, added } = changedStretch(indexed, completions);
  // Plans still hold the old maps, so each one that changes is copied first.
  const changedIds = index.size > 0 ? new Set(removed.concat(added).map(({ reminderId }) => reminderId)) : [];
  for (const planId of changedIds) index.set(planId, new Map(index.get(planId)));
  for (const { reminderId, occurrenceDate } of removed) index.get(reminderId)?.delete(occurrenceDate);
  for (const completion of added) {
    let outcomes = index.get(completion.reminderId);
    if (!outcomes) index.set(completion.reminderId, (outcomes = new Map()));
    outcomes.set(completion.occurrenceDate, completion);
  }
  for (const planId of changedIds) if (index.get(planId)?.size === 0) index.delete(planId);
  indexed = completions;
}

/** One plan's completions. A tick re-indexes that plan alone, so the others keep their identity. */
export function outcomesOf(completions: readonly Completion[], planId: string): Outcomes {
  if (completions !== indexed) reindex(completions);
  return index.get(planId) ?? NO_OUTCOMES;
}

/** Records how an occurrence was settled or, without an outcome, reopens it. */
export function withCompletion(
  completions: readonly Completion[],
  { plan, day }: Pick<Occurrence, 'day'> & { plan: { id: string } },
  outcome: Outcome | undefined,
): Completion[] {
  const previous = outcomesOf(completions, plan.id).get(day);
  const others = previous ? completions.filter((completion) => completion !== previous) : completions;
  return outcome ? [...others, { reminderId: plan.id, occurrenceDate: day, ...outcome }] : [...others];
}
