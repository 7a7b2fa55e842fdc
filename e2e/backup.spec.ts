import { expect, restore, sampleBackup, test, chooseBackup } from './support/app';

test('a restored backup survives a reload', async ({ page }) => {
  await restore(page, sampleBackup);
  await chooseBackup(page, sampleBackup);
  await expect(page.getByTestId('restore-count-reminders')).toHaveAccessibleName(/3 in the backup, 3 now/);
});
