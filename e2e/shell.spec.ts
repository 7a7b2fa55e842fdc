import { expect, test } from './support/app';

test('the theme switches at once', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('theme-dark').click();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 14, 19)');
});
