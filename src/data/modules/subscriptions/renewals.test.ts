import { agendaUntil, startWith } from '@test/organizer';

import { comingRenewal, monthlyPrice, monthlyTotals, renewalAfterCycleChange } from './renewals';
import type { Subscription } from './schema';

const music: Subscription = {
  id: 's',
  name: 'Music',
  priceMinor: 9999,
  currency: 'TRY',
  cycle: 'monthly',
  nextRenewal: '2027-01-31',
  active: true,
};

test.each([
  ['monthly', 9999, 9999],
  ['yearly', 1205, 100],
  ['yearly', 1206, 101],
  ['weekly', 100, 433],
  ['weekly', 200, 867],
] as const)('%s at %d comes to %d a month', (cycle, priceMinor, expected) => {
  expect(monthlyPrice({ ...music, cycle, priceMinor })).toBe(expected);
});

test('the total keeps currencies apart and leaves out paused subscriptions', () => {
  const all: Subscription[] = [
    music,
    { ...music, currency: 'EUR' },
    { ...music, cycle: 'yearly' },
    { ...music, active: false },
  ];
  expect(monthlyTotals(all, 'TRY')).toEqual([
    { currency: 'TRY', minor: 9999 + 833 },
    { currency: 'EUR', minor: 9999 },
  ]);
});

test('the renewal rolls on by itself, and returns to the 31st', () => {
  const days = ['2026-11-01', '2027-01-31', '2027-02-01', '2027-03-01'];
  expect(days.map((today) => comingRenewal(music, today))).toEqual([
    '2027-01-31',
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('a change of cycle keeps the coming renewal, and changing it back keeps the 31st', () => {
  const today = '2027-02-10';
  const nextRenewal = renewalAfterCycleChange(music, 'yearly', music, today);
  expect(nextRenewal).toBe('2027-02-28');
  expect(renewalAfterCycleChange({ ...music, cycle: 'yearly', nextRenewal }, 'monthly', music, today)).toBe(
    '2027-01-31',
  );
});

test('renewals begin on the first date, alert 2 days before, and stop while paused', () => {
  startWith({ trackedSubscriptions: [music, { ...music, id: 'paused', active: false }] });
  const { open, openDays } = agendaUntil('2027-03-31');
  expect(openDays).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  expect(open[0]?.plan).toMatchObject({ alerts: [{ days: 2 }], type: { whenMissed: 'lapse' } });
});
