import type { Page } from '@playwright/test';

import { expect, restore, sampleBackup, save, test } from './support/app';
import { addEditDeleteUndo, addRecord, fill } from './support/records';

async function readStatistics(page: Page) {
  await page.getByTestId('statistics').click();
  const bars = page.getByTestId('month-bars');
  await expect(bars).toBeVisible();
  const figures = {
    expense: await page.getByTestId('month-expense').innerText(),
    // The tallest blue box is the income, and the tallest olive one the expense.
    heights: await bars.evaluate((chart) =>
      ['rgb(43, 95, 166)', 'rgb(92, 107, 66)'].map((color) =>
        Math.max(
          ...[...chart.querySelectorAll('div')]
            .filter((box) => getComputedStyle(box).backgroundColor === color)
            .map((box) => box.getBoundingClientRect().height),
        ),
      ),
    ),
  };
  await page.getByTestId('back').filter({ visible: true }).click();
  return { expense: figures.expense, share: figures.heights[1]! / figures.heights[0]! };
}

test('acceptance check 4: paying a bill writes its expense, and the month’s bar grows', async ({ page }) => {
  await page.goto('/finance?tab=transactions');
  await addRecord(page, { amountMinor: '250', category: 'Books' });
  await page.getByTestId('add').click();
  await page.getByTestId('field-type-income').click();
  await fill(page, { amountMinor: '1000', category: 'Salary' });
  await save(page);
  const before = await readStatistics(page);
  expect(before.expense).toContain('£250.00');
  expect(before.share).toBeCloseTo(0.25, 1);

  await page.getByTestId('finance-bills').click();
  await addRecord(page, { payee: 'Electricity', amountMinor: '250.00' });
  await page.getByTestId('mark-paid').click();
  await page.getByTestId('finance-transactions').click();
  await expect(page.getByTestId('transaction-row').filter({ hasText: 'Electricity' })).toContainText(
    '−£250.00',
  );
  const after = await readStatistics(page);
  expect(after.expense).toContain('£500.00');
  expect(after.share).toBeCloseTo(0.5, 1);
});

test('a double tap pays one month of a repeating bill, and it can be taken back', async ({ page }) => {
  await page.goto('/finance');
  await page.getByTestId('add').click();
  await fill(page, { payee: 'Rent', amountMinor: '900' });
  await page.getByTestId('repeat-monthly').click();
  await save(page);
  await page.getByTestId('mark-paid').dblclick();
  await expect(page.getByTestId('bill-row')).toHaveText([/Sat 6 Feb/, /Paid: Today/]);
  await page.getByTestId('finance-transactions').click();
  await expect(page.getByTestId('transaction-row')).toHaveCount(1);

  await page.getByTestId('finance-bills').click();
  await page.getByTestId('mark-unpaid').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('finance-transactions').click();
  await expect(page.getByTestId('empty-state')).toBeVisible();
});

test('a bill due within 7 days is on the dashboard, where its tick pays it', async ({ page }) => {
  await restore(page, sampleBackup);
  await page.goto('/');
  await page.getByTestId('agenda-row').filter({ hasText: 'Elektrik' }).getByTestId('agenda-tick').click();
  await page.getByTestId('tab-modules').click();
  await page.getByTestId('module-finance').click();
  await page.getByTestId('finance-transactions').click();
  await expect(page.getByTestId('transaction-row').first()).toContainText(/Elektrik.*₺250\.00/);
});

test('acceptance check 5: a debt of 100 with 100 paid is settled', async ({ page }) => {
  await page.goto('/finance?tab=debts');
  await addRecord(page, { counterparty: 'Ada', amountMinor: '100', paidMinor: '100' });
  await expect(page.getByTestId('debt-row')).toContainText(/Settled.*£0\.00 left/);
});

test('statistics show each currency apart, another month, and open debts', async ({ page }) => {
  await restore(page, sampleBackup);
  await page.goto('/finance/statistics');
  await expect(page.getByTestId('statistics-TRY').getByTestId('month-balance')).toContainText('₺44,819.50');
  await expect(page.getByTestId('statistics-EUR').getByTestId('category-total')).toContainText(
    /Books.*€19\.99/,
  );
  await expect(page.getByTestId('debts-owed')).toContainText('300.00');
  await page.getByTestId('statistics-previous').click();
  await expect(page.getByTestId('statistics-month')).toHaveText('December 2026');
  await expect(page.getByTestId('empty-state')).toBeVisible();
});

test('a typed sign chooses the currency, and another currency keeps the figure', async ({ page }) => {
  await page.goto('/finance');
  await addRecord(page, { payee: 'Water', amountMinor: '₺250' });
  const row = page.getByTestId('bill-row');
  await expect(row).toContainText('₺250.00');
  await row.getByRole('button').first().click();
  await page.getByTestId('field-currency').click();
  await page.getByTestId('currency-code').fill('jpy');
  await save(page);
  await expect(row).toContainText('¥250');
});

test('new records start in the currency chosen in Settings', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('currency-EUR').click();
  await page.getByTestId('tab-modules').click();
  await page.getByTestId('module-finance').click();
  await addRecord(page, { payee: 'Water', amountMinor: '5' });
  await expect(page.getByTestId('bill-row')).toContainText('€5.00');
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test('field report 20: amounts are read as typed, or refused with the cause', async ({ page }) => {
    await page.goto('/finance/bill-edit');
    await fill(page, { payee: 'Su', amountMinor: '0,00' });
    await page.getByTestId('editor-save').click();
    await expect(page.getByText('Sıfırdan büyük bir tutar girin.', { exact: true })).toBeVisible();
    await fill(page, { amountMinor: '1,250' });
    await expect(page.getByText(/^Son üç basamak/)).toBeVisible();
    await fill(page, { amountMinor: '1.234,56' });
    await save(page);
    await expect(page.getByText(/₺1\.234,56/)).toBeVisible();
  });
});

test('a bill is added, edited, deleted and brought back', async ({ page }) => {
  await page.goto('/finance');
  await addEditDeleteUndo(page, {
    row: 'bill-row',
    add: { fields: { payee: 'Water', amountMinor: '12,50', dueDate: '2027-01-20' }, shows: '£12.50' },
    edit: { fields: { dueDate: '2027-01-02' }, shows: 'Overdue' },
  });
});

test('a transaction is added, edited, deleted and brought back', async ({ page }) => {
  await page.goto('/finance?tab=transactions');
  await addEditDeleteUndo(page, {
    row: 'transaction-row',
    add: { fields: { amountMinor: '19.99', category: 'Books' }, shows: '£19.99' },
    edit: { fields: { note: 'Atlas' }, shows: 'Atlas' },
  });
});

test('a debt is added, edited, deleted and brought back', async ({ page }) => {
  await page.goto('/finance?tab=debts');
  await addEditDeleteUndo(page, {
    row: 'debt-row',
    add: { fields: { counterparty: 'Ada', amountMinor: '100' }, shows: '£100.00 left' },
    edit: { fields: { paidMinor: '40' }, shows: '£60.00 left' },
  });
});
