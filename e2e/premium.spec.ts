import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { backupOf, expect, NOW, restore, test } from './support/app';

test('the banner overlaps no control, and leads to Premium', async ({ page }) => {
  await page.goto('/');
  const ad = await page.getByTestId('ad-slot').boundingBox();
  const controls = await page
    .locator(':is(button, input, [role=tab]):not([data-testid=ad-slot] *):visible')
    .all();
  const boxes = await Promise.all(controls.map((control) => control.boundingBox()));
  expect(boxes.length).toBeGreaterThan(4);
  expect(boxes.filter(({ y, height }) => y < ad.y + ad.height && y + height > ad.y)).toEqual([]);

  await page.getByTestId('ad-slot').getByRole('button').click();
  await expect(page.getByTestId('premium-no-store')).toBeVisible();
  await expect(page.getByTestId('premium-subscribe')).toHaveCount(0);
});

test('a backup cannot grant Premium', async ({ page }) => {
  const settings = { language: 'en', theme: 'dark', notificationsEnabled: true, snoozeMinutes: 10 };
  await restore(page, backupOf({ settings: [{ ...settings, isPremium: true, premiumCheckedAt: NOW }] }));
  await page.goto('/');
  await expect(page.getByTestId('ad-slot')).toBeVisible();
});

test('the release bundles hold neither the simulated store nor the placeholder ad', () => {
  for (const folder of ['dist', 'dist-phones'].filter(existsSync)) {
    const bundles = readdirSync(folder, { recursive: true }).filter((file) => /\.(js|hbc)$/.test(file));
    const code = bundles.map((file) => readFileSync(`${folder}/${file}`, 'latin1')).join();
    const found = ['premium-no-store', 'simulatedStore', 'Ad placeholder'].filter((text) =>
      code.includes(text),
    );
    expect(found).toEqual(['premium-no-store']);
  }
});
