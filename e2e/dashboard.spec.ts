import { expect, save, test } from './support/app';
import { expectDots, expectSummary, rowOf, startWithReminders } from './support/reminders';

test('acceptance check 1: a fresh install is empty', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Nothing planned today')).toBeVisible();
  await expectSummary(page, 0, 0);
  await expectDots(page, []);
  for (const route of [
    '/reminders',
    '/notes',
    '/finance',
    '/finance?tab=transactions',
    '/finance?tab=debts',
    '/health',
    '/health?tab=appointments',
    '/vehicle',
    '/shopping',
    '/subscriptions',
    '/pets-plants',
    '/womens-health',
    '/special-days',
    '/special-days?tab=trips',
  ]) {
    await page.goto(route);
    await expect(page.getByTestId('empty-state')).toBeVisible();
  }
});

test('acceptance check 3: a weekly reminder takes six taps, dots its days and survives a restart', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-03-01T10:00:00+03:00'));
  await page.goto('/');
  await page.getByTestId('dashboard-add').click();
  await page.getByTestId('add-reminder').click();
  await expect(page.getByTestId('field-title')).toBeFocused();
  await page.keyboard.type('Swimming');
  await page.getByTestId('weekday-1').click();
  await page.getByTestId('weekday-3').click();
  await page.getByRole('radio', { name: '19:00' }).click();
  await expect(page.getByTestId('repeat-summary')).toHaveText(
    'Every Monday and WednesdayNext: Today · Wed 3 Mar · Mon 8 Mar',
  );
  await save(page);
  await expectSummary(page, 1, 0);

  await rowOf(page, 'Swimming').getByTestId('agenda-tick').click();
  await expectSummary(page, 0, 0);
  await expectDots(page, [1, 3, 8, 10, 15, 17, 22, 24, 29, 31]);

  await page.reload();
  await expect(page.getByTestId('calendar-tick')).toBeChecked();
  await expectDots(page, [1, 3, 8, 10, 15, 17, 22, 24, 29, 31]);
});

test('acceptance check 12: Turkish applies at once, with Monday first', async ({ browser, baseURL }) => {
  const page = await browser.newPage({ baseURL, locale: 'en-US' });
  await page.goto('/calendar');
  await expect(page.getByTestId('calendar-weekdays')).toHaveText('SunMonTueWedThuFriSat');
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('language-tr').click();
  await expect(page.getByRole('tab')).toHaveText(['Bugün', 'Takvim', 'Modüller', 'Ayarlar']);
  await page.getByTestId('tab-calendar').click();
  await expect(page.getByTestId('calendar-weekdays')).toHaveText('PztSalÇarPerCumCmtPaz');
  await page.close();
});

test('the dashboard stays true as minutes pass and at midnight', async ({ page }) => {
  await startWithReminders(
    page,
    { title: 'Call', startAt: '2027-01-06T10:30' },
    { title: 'Bins', startAt: '2027-01-07' },
  );
  await expectSummary(page, 1, 0);
  await page.clock.fastForward('00:32:00');
  await expectSummary(page, 1, 1);
  await page.clock.fastForward('13:30:00');
  await expect(page.getByTestId('today-date')).toHaveText('THURSDAY, 7 JANUARY');
  await expect(rowOf(page, 'Call')).toContainText('Yesterday');
  await expect(rowOf(page, 'Bins')).toBeVisible();
});

test('the dashboard follows a change of time zone', async ({ browser, baseURL }) => {
  const page = await browser.newPage({ baseURL, timezoneId: undefined });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Istanbul' });
  await page.clock.install({ time: new Date('2027-01-06T02:00:00+03:00') });
  await page.goto('/');
  await expect(page.getByTestId('today-date')).toHaveText('WEDNESDAY, 6 JANUARY');
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('today-date')).toHaveText('TUESDAY, 5 JANUARY');
  await page.close();
});

test('a tick can be undone for five seconds', async ({ page }) => {
  await startWithReminders(page, { title: 'Milk', startAt: '2027-01-06' });
  await page.getByTestId('agenda-tick').click();
  await page.getByTestId('undo').click();
  await expectSummary(page, 1, 0);
  await page.getByTestId('agenda-tick').click();
  await page.clock.fastForward(5000);
  await expect(page.getByTestId('undo')).toHaveCount(0);
  await page.getByTestId('done-toggle').click();
  await expect(page.getByTestId('agenda-tick')).toBeChecked();
});

test('the calendar turns by arrow and swipe, and a long press adds on that day', async ({ page }) => {
  await page.goto('/calendar');
  await page.getByTestId('calendar-next').click();
  await expect(page.getByTestId('calendar-month')).toHaveText('February 2027');
  await page.getByTestId('day-2027-02-13').dragTo(page.getByTestId('day-2027-02-09'));
  await expect(page.getByTestId('calendar-month')).toHaveText('March 2027');
  await page.getByTestId('calendar-today').click();

  await page.getByTestId('day-2027-01-20').hover();
  await page.mouse.down();
  await expect(page.getByTestId('field-date')).toContainText('Wed 20 Jan');
  await page.mouse.up();
  await page.getByTestId('field-title').fill('Dentist');
  await save(page);
  await expectDots(page, [20]);
});
