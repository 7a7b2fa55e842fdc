import type { Page } from '@playwright/test';

import { expect, save, test } from './support/app';
import { axeFaults } from './support/layout';

const input = (page: Page) => page.getByTestId('quick-add-input');
const chip = (page: Page, kind: string) => page.getByTestId(`quick-add-chip-${kind}`);
const refusal = (page: Page) => page.getByTestId('quick-add').getByRole('alert');

async function add(page: Page, line: string) {
  await input(page).fill(line);
  await input(page).press('Enter');
}

test.beforeEach(({ page }) => page.goto('/'));

test('chips show while typing, and Enter saves and says when', async ({ page }) => {
  await input(page).pressSequentially('Call the dentist tomorrow at 3pm');
  await expect(chip(page, 'date')).toHaveText('Tomorrow');
  await expect(chip(page, 'time')).toHaveText(/15:00|3:00 PM/);

  await input(page).press('Enter');
  await expect(page.getByTestId('undo-bar')).toContainText(/Call the dentist · Tomorrow, (15:00|3:00 PM)/);
  await expect(input(page)).toHaveValue('');
  await expect(input(page)).toBeFocused();
  await expect(chip(page, 'date')).toHaveCount(0);

  await page.getByTestId('tab-calendar').click();
  await expect(page.getByTestId('day-2027-01-07').getByTestId('day-dot')).toBeVisible();
});

test('Undo takes the reminder back', async ({ page }) => {
  await input(page).fill('buy milk');
  await page.getByTestId('quick-add-save').click();
  await expect(page.getByTestId('agenda-row')).toContainText('buy milk');
  await page.getByTestId('undo').click();
  await expect(page.getByTestId('agenda-row')).toHaveCount(0);
});

test('a Turkish line in the English app repeats on both of its days', async ({ page }) => {
  await input(page).fill('her pazartesi ve çarşamba 18.00 yoga');
  await expect(chip(page, 'repeat')).toHaveText('Every Monday and Wednesday');
  await input(page).press('Enter');
  await page.getByTestId('tab-calendar').click();
  for (const day of ['06', '11', '13', '18']) {
    await expect(page.getByTestId(`day-2027-01-${day}`).getByTestId('day-dot')).toBeVisible();
  }
  await expect(page.getByTestId('day-2027-01-12').getByTestId('day-dot')).toHaveCount(0);
});

test('removing a chip returns its words to the title, for this line only', async ({ page }) => {
  await input(page).fill('watch Friday');
  await chip(page, 'date').click();
  await expect(input(page)).toBeFocused();
  await input(page).pressSequentially(' at 8pm');
  await expect(chip(page, 'time')).toBeVisible();
  await expect(chip(page, 'date')).toHaveCount(0);
  await input(page).press('Enter');
  await expect(page.getByTestId('agenda-row')).toContainText('watch Friday');

  await input(page).fill('swim Friday');
  await expect(chip(page, 'date')).toHaveText('Fri 8 Jan');
});

test('one tap opens the full editor with what was understood', async ({ page }) => {
  await input(page).fill('water ferns every 3 days at 18:00');
  await page.getByTestId('quick-add-expand').click();
  await expect(page.getByTestId('field-title')).toHaveValue('water ferns');
  await save(page);
  await expect(input(page)).toHaveValue('');
  await expect(page.getByTestId('agenda-row')).toContainText(/18:00|6:00 PM/);
  await page.getByTestId('tab-calendar').click();
  await expect(page.getByTestId('day-2027-01-09').getByTestId('day-dot')).toBeVisible();
});

test('an alarm needs no title, and rings', async ({ page }) => {
  await add(page, 'alarm 10:05');
  await expect(page.getByTestId('agenda-row')).toContainText('Alarm');
  await page.clock.fastForward('05:30');
  await expect(page.getByTestId('alarm-ringing')).toBeVisible();
});

test('a line that cannot be saved stays, with the reason', async ({ page }) => {
  for (const [line, reason] of [
    ['tomorrow at 3pm', 'Add what to be reminded of'],
    ['alarm tomorrow', 'An alarm needs a time'],
    ['alarm today 08:00', 'That time has passed'],
    ['run daily starting 10 March until 5 March', 'cannot be before the start'],
    ['long '.repeat(30), 'at most 120 characters'],
  ]) {
    await input(page).fill(line);
    await expect(refusal(page)).toHaveCount(0);
    await input(page).press('Enter');
    await expect(refusal(page)).toContainText(reason);
    await expect(input(page)).toHaveValue(line);
  }
  await expect(page.getByTestId('undo-bar')).toHaveCount(0);
});

test.describe('in Turkish, on a small phone', () => {
  test.use({ locale: 'tr-TR', viewport: { width: 320, height: 568 } });

  test('every chip is in view, and accessible', async ({ page }) => {
    await input(page).fill('yarından itibaren hafta içi 7 buçukta alarm servis 30 Haziran’a kadar');
    await expect(chip(page, 'repeat')).toHaveText('Hafta içi her gün');
    await expect(chip(page, 'time')).toContainText('7:30');
    for (const kind of ['kind', 'date', 'time', 'repeat', 'end']) {
      await expect(chip(page, kind)).toBeInViewport();
    }
    expect(await axeFaults(page)).toEqual([]);
    await input(page).press('Enter');
    await expect(page.getByTestId('undo-bar')).toContainText('servis · Yarın');
  });
});
