import type { Href } from 'expo-router';

import type { Outcomes, Plan, PlanType } from '@/data/agenda/plan';
import { type Day, LAST_DAY } from '@/lib/dates/days';
import { partition, sortedBy } from '@/lib/groups';
import type { Language } from '@/lib/i18n/messages';
import { memoEach, memoLast } from '@/lib/memo';
import type { Currency, Minor, Money } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format';
import { divideHalfUp, totalsByCurrency } from '@/lib/money/totals';
import { nextSeriesDay } from '@/lib/recurrence/series';

import type { Subscription } from './schema';

const PAYMENTS_A_YEAR: Record<Subscription['cycle'], number> = { weekly: 52, monthly: 12, yearly: 1 };
const ALERTS = [{ days: 2 }];

export const subscriptionEditor = (id: string): Href => ({ pathname: '/subscriptions/edit', params: { id } });

const renewalType: PlanType = {
  glyph: 'subscription',
  label: { en: 'Subscription renewal', tr: 'Abonelik yenilemesi' },
  whenMissed: 'lapse',
  editor: (plan) => subscriptionEditor(plan.sourceId),
};

export const monthlyPrice = ({ priceMinor, cycle }: Subscription): Minor =>
  divideHalfUp(priceMinor * PAYMENTS_A_YEAR[cycle], 12);

export const monthlyTotals = memoLast((subscriptions: readonly Subscription[], home: Currency): Money[] =>
  totalsByCurrency(
    subscriptions.filter(({ active }) => active),
    monthlyPrice,
    home,
  ),
);

/** Many subscriptions share a date and a cycle, so each pair is worked out once a day. */
const renewalFinderFor = memoLast((today: Day) => {
  const known: Record<Subscription['cycle'], Map<Day, Day>> = {
    weekly: new Map(),
    monthly: new Map(),
    yearly: new Map(),
  };
  return ({ nextRenewal: start, cycle }: Subscription): Day => {
    if (start >= today) return start;
    let day = known[cycle].get(start);
    if (!day) {
      day = nextSeriesDay({ start, repeat: { freq: cycle } }, today) ?? LAST_DAY;
      known[cycle].set(start, day);
    }
    return day;
  };
});

/** The first renewal from today on. */
export const comingRenewal = (subscription: Subscription, today: Day): Day =>
  renewalFinderFor(today)(subscription);

/**
 * The date to count from after a change of cycle. The coming renewal stays where it was,
 * and going back to the stored cycle restores the stored date, which may be a 31st.
 */
export function renewalAfterCycleChange(
  edited: Subscription,
  cycle: Subscription['cycle'],
  stored: Subscription | undefined,
  today: Day,
): Day {
  const coming = comingRenewal(edited, today);
  if (!stored || coming !== comingRenewal(stored, today)) return edited.nextRenewal;
  return cycle === stored.cycle ? stored.nextRenewal : coming;
}

export const subscriptionGroups = memoEach(
  (subscriptions: readonly Subscription[], today: Day): Record<'active' | 'paused', Subscription[]> => {
    const [active, paused] = partition(subscriptions, (subscription) => subscription.active);
    return { active: sortedBy(active, renewalFinderFor(today)), paused };
  },
);

export const renewalPlansIn = memoLast((language: Language) =>
  memoEach((subscription: Subscription, outcomes: Outcomes): Plan => ({
    id: subscription.id,
    type: renewalType,
    sourceModule: 'subscriptions',
    sourceId: subscription.id,
    kind: 'reminder',
    title: subscription.name,
    detail: formatMoney(subscription.priceMinor, subscription.currency, language),
    start: subscription.nextRenewal,
    repeat: { freq: subscription.cycle },
    outcomes,
    alerts: ALERTS,
    off: !subscription.active,
  })),
);
