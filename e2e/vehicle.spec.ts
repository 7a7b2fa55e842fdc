import type { Page } from '@playwright/test';

import { expect, restore, sampleBackup, save, test } from './support/app';
import { addEditDeleteUndo, addRecord, deleteRecord, fill } from './support/records';

const openVehicle = (page: Page) => page.getByTestId('vehicle-row').getByRole('button').click();

async function openSampleVehicle(page: Page) {
  await restore(page, sampleBackup);
  await page.goto('/vehicle');
  await openVehicle(page);
}

test('a vehicle is added and edited, and undoing its deletion brings its records back', async ({ page }) => {
  await page.goto('/vehicle');
  await addRecord(page, { name: 'Van', odometerKm: '84.200' });
  await addRecord(page, { type: 'Tyres' });
  await page.getByTestId('edit').click();
  await fill(page, { name: 'Blue van' });
  await save(page);

  await page.getByTestId('edit').click();
  await deleteRecord(page);
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  await page.getByTestId('undo').click();
  await expect(page.getByTestId('vehicle-row')).toContainText(/Blue van84,200\skm/);
  await openVehicle(page);
  await expect(page.getByTestId('maintenance-row')).toContainText('Tyres');
});

test('a maintenance record is added, edited, deleted and brought back', async ({ page }) => {
  await page.goto('/vehicle');
  await addRecord(page, { name: 'Van', odometerKm: '100' });
  await addEditDeleteUndo(page, {
    row: 'maintenance-row',
    add: { fields: { type: 'Tyres', nextDueKm: '20000' }, shows: 'Tyres' },
    edit: { fields: { costMinor: '1 250' }, shows: '£1,250.00' },
  });
});

test('a lower odometer reading asks first', async ({ page }) => {
  await openSampleVehicle(page);
  await page.getByTestId('edit').click();
  await fill(page, { odometerKm: '8420' });
  await page.getByTestId('editor-save').click();
  await expect(page.getByText(/the last reading is 84,200/)).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByTestId('field-odometerKm')).toHaveValue('8420');
  await page.getByTestId('editor-save').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText(/8,420\skm/).filter({ visible: true })).not.toHaveCount(0);
  await expect(page.getByTestId('editor')).toHaveCount(0);
});

test('the odometer makes a service due, and a newer record replaces it', async ({ page }) => {
  await openSampleVehicle(page);
  const service = page.getByTestId('service-row');
  await expect(service).not.toContainText('Due');
  await page.getByTestId('edit').click();
  await fill(page, { odometerKm: '85000' });
  await save(page);
  await expect(service).toContainText('Due');
  await addRecord(page, { type: 'oil change', odometerKm: '85010', nextDueKm: '95000' });
  await expect(service).toHaveText(/^oil change95,000\skm$/);
});
