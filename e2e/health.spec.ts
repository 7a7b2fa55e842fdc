import { expect, save, test } from './support/app';
import { addEditDeleteUndo, addRecord, fill } from './support/records';

test('a medication is added, edited, deleted and brought back', async ({ page }) => {
  await page.goto('/health');
  await addEditDeleteUndo(page, {
    row: 'medication-row',
    add: { fields: { name: 'Iron', dose: '1 tablet' }, shows: '1 tablet · 08:00' },
    edit: { fields: { time1: '09:30' }, shows: '1 tablet · 09:30' },
  });
});

test('an appointment is added, edited, deleted and brought back', async ({ page }) => {
  await page.goto('/health');
  await page.getByTestId('show-appointments').click();
  await addEditDeleteUndo(page, {
    row: 'appointment-row',
    add: { fields: { title: 'Dentist', date: '2027-01-14', time: '11:00' }, shows: 'Thu 14 Jan, 11:00' },
    edit: { fields: { place: 'Clinic', date: '2027-01-15' }, shows: 'Fri 15 Jan, 11:00 · Clinic' },
  });
});

test('a dose that was taken stays taken when its time changes', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('dashboard-add').click();
  await page.getByTestId('add-medication').click();
  await fill(page, { name: 'Iron' });
  await page.getByTestId('add-time').click();
  await save(page);
  await expect(page.getByTestId('summary-due')).toHaveText('2');

  await page.getByRole('checkbox', { name: 'Taken: Iron' }).first().click();
  await page.getByTestId('agenda-row').getByText('Iron').click();
  await fill(page, { time1: '12:00' });
  await save(page);
  await expect(page.getByTestId('summary-due')).toHaveText('1');
  await expect(page.getByTestId('agenda-row')).toContainText('20:00');
});

test('field report 10: a dose moved to later today is one row', async ({ page }) => {
  await page.goto('/health');
  await addRecord(page, { name: 'Iron', time1: '14:00' });
  await page.getByTestId('back').click();

  await page.getByTestId('agenda-row').getByText('Iron').click();
  await fill(page, { time1: '15:30' });
  await save(page);
  await expect(page.getByTestId('agenda-row')).toHaveText([/15:30/]);
});

test('a paused medication leaves the day', async ({ page }) => {
  await page.goto('/health');
  await addRecord(page, { name: 'Iron' });
  await page.getByTestId('medication-row').click();
  await page.getByRole('switch').click();
  await save(page);
  await expect(page.getByTestId('medication-row')).toContainText('Paused');

  await page.getByTestId('back').click();
  await expect(page.getByText('Nothing planned today')).toBeVisible();
});
