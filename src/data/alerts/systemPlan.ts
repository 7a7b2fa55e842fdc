import { openBetween, openOn } from '@/data/agenda/occurrences';
import type { Occurrence, Plan } from '@/data/agenda/plan';
import { addDays, type Day, daysBetween, LAST_DAY, laterDay, weekdayOf, WEEKDAYS } from '@/lib/dates/days';
import { localDay, localPlannedAt, type PlannedAt, type Time, toPlannedAt } from '@/lib/dates/wallClock';
import { partition } from '@/lib/groups';
import { ascending } from '@/lib/order';
import type { SystemAlarm, WeeklyPattern } from '@/lib/platform/notifier/systemAlarms';

import { type AlertSource, snoozedOccurrence } from './alert';

/** The system is offered this many alarms. Later ones take their place as these pass. */
export const SYSTEM_ALARM_LIMIT = 100;

/** Rings handed over for an alarm that no weekly pattern describes. */
const RINGS_AHEAD = 30;

const NEVER = `${LAST_DAY}T24`;

export const ringTimeOf = ({ dueDay, time }: Occurrence, untimedAlertTime: Time): PlannedAt =>
  toPlannedAt(dueDay, time ?? untimedAlertTime);

function weekdaysOf({ repeat, start }: Plan): readonly number[] | undefined {
  if (repeat?.freq === 'daily') return WEEKDAYS;
  if (repeat?.freq === 'interval')
    return repeat.intervalDays === 1 && !repeat.afterDone ? WEEKDAYS : undefined;
  if (repeat?.freq !== 'weekly' || (repeat.every ?? 1) > 1) return undefined;
  return repeat.weekdays?.length ? repeat.weekdays : [weekdayOf(start)];
}

function patternOf(plan: Plan, today: Day, untimedAlertTime: Time): WeeklyPattern | undefined {
  const { endDate, outcomes, moves = [], pauses = [] } = plan;
  const weekdays = weekdaysOf(plan);
  const [coming, begun] = partition(pauses, ({ from }) => from > today);
  // A pattern can begin late and leave out single days, but it cannot end.
  if (!weekdays || endDate || coming.some(({ from, until }) => daysBetween(from, until) > RINGS_AHEAD)) {
    return undefined;
  }
  const paused = coming.flatMap(({ from, until }) =>
    Array.from({ length: daysBetween(from, until) }, (_, i) => addDays(from, i)),
  );
  const irregular = [...outcomes.keys(), ...moves.map(({ day }) => day), ...paused];
  return {
    weekdays: [...weekdays],
    time: plan.time ?? untimedAlertTime,
    from: begun.reduce((from, { until }) => laterDay(from, until), plan.start),
    except: [...new Set(irregular.filter((day) => day >= today))].sort(),
  };
}

function ringsOf(plan: Plan, today: Day, untimedAlertTime: Time): Pick<SystemAlarm, 'times' | 'weekly'> {
  if (plan.alerts.length === 0) return { times: [] };
  const weekly = patternOf(plan, today, untimedAlertTime);
  const single = weekly
    ? (plan.moves ?? []).flatMap(({ day }) => openOn(plan, day) ?? []).filter(({ dueDay }) => dueDay >= today)
    : openBetween(plan, today, LAST_DAY, RINGS_AHEAD);
  const times = single.map((occurrence) => ringTimeOf(occurrence, untimedAlertTime)).sort();
  return weekly ? { times, weekly } : { times };
}

/** The alarms for the phone's own alarm facility, soonest first. */
export function systemAlarmsOf(source: AlertSource, now: Date): SystemAlarm[] {
  const { plans, untimedAlertTime } = source;
  const [today, thisMinute] = [localDay(now), localPlannedAt(now)];
  const snoozed = source.snoozes.flatMap((snooze) => {
    const occurrence = snoozedOccurrence(source, snooze);
    return occurrence && Date.parse(snooze.until) > now.getTime() ? [{ occurrence, snooze }] : [];
  });

  return plans
    .filter(({ kind }) => kind === 'alarm')
    .flatMap((plan) => {
      const snoozes = snoozed
        .filter(({ occurrence }) => occurrence.plan === plan)
        .map(({ occurrence, snooze }) => ({
          occurrence: ringTimeOf(occurrence, untimedAlertTime),
          until: Date.parse(snooze.until),
        }));
      const coming = openBetween(plan, today, LAST_DAY, 2).map((next) => ringTimeOf(next, untimedAlertTime));
      if (snoozes.length + coming.length === 0) return [];
      const next = snoozes.length > 0 ? thisMinute : (coming.find((at) => at >= thisMinute) ?? NEVER);
      return [{ plan, snoozes, next }];
    })
    .sort(ascending(({ next }) => next))
    .slice(0, SYSTEM_ALARM_LIMIT)
    .map(({ plan, snoozes }) => ({
      id: plan.id,
      title: plan.title,
      snoozes,
      ...ringsOf(plan, today, untimedAlertTime),
    }));
}
