import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/components/hooks/context';
import { occurrenceOn } from '@/data/agenda/occurrences';
import type { Occurrence } from '@/data/agenda/plan';
import { currentPlanOf, findReminder } from '@/data/modules/reminders/actions';
import type { Reminder } from '@/data/modules/reminders/schema';
import { currentOccurrence } from '@/data/modules/reminders/timing';
import { isDay } from '@/lib/dates/days';

export interface Target {
  reminder: Reminder;
  occurrence: Occurrence;
}

/** The reminder and occurrence that the route's `id` and `day` name, as they were when it opened. */
export function useRouteOccurrence(): Target | undefined {
  const { id, day = '' } = useLocalSearchParams<{ id?: string; day?: string }>();
  const today = useToday();
  const [target] = useState((): Target | undefined => {
    const reminder = findReminder(id);
    if (!reminder) return undefined;
    const plan = currentPlanOf(reminder);
    return {
      reminder,
      occurrence: plan.repeat && isDay(day) ? occurrenceOn(plan, day) : currentOccurrence(plan, today),
    };
  });
  return target;
}
