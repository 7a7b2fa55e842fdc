import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseBackup, expect, loseStoredNotes, restore, sampleBackup, test } from './support/app';

const NOTES = JSON.parse(sampleBackup).data.notes.length;

async function download(page: Page, testId: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByTestId(testId).click()]);
  return readFileSync(await file.path(), 'utf8');
}

async function expectNotes(page: Page, count: number) {
  await page.goto('/notes');
  await expect(page.getByTestId(count > 0 ? 'note-row' : 'empty-state')).toHaveCount(count || 1);
}

test.beforeEach(({ page }) => restore(page, sampleBackup));

test('acceptance check 8: a deleted note returns, as the preview says', async ({ page }) => {
  const backup = await download(page, 'backup-create');
  await page.goto('/notes');
  await page.getByTestId('note-row').first().click();
  await page.getByTestId('note-delete').click();
  await expectNotes(page, NOTES - 1);

  await chooseBackup(page, backup);
  await expect(page.getByTestId('restore-count-notes')).toHaveAccessibleName(
    `Notes: ${NOTES} in the backup, ${NOTES - 1} now`,
  );
  await expect(page.getByTestId('restore-count-trash')).toHaveAccessibleName(/: 0 in the backup, 1 now/);
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-done')).toBeVisible();
  await expectNotes(page, NOTES);
});

test('acceptance check 9: a random JSON file is refused and changes nothing', async ({ page }) => {
  await chooseBackup(page, '{"name":"something else"}');
  await expect(page.getByTestId('restore-refused')).toContainText(/Not a valid backup.*not made by this app/);
  await expectNotes(page, NOTES);
});

test('erasing removes the records and the automatic backups', async ({ page }) => {
  await restore(page, sampleBackup);
  await expect(page.getByTestId('copy-safety')).toHaveCount(1);
  await page.getByTestId('erase-all').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('erase-done')).toBeVisible();
  await expect(page.getByTestId('copy-share')).toHaveCount(0);
  await expectNotes(page, 0);
});

test('a second tab waits until the first has closed', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/notes');
  await expect(second.getByTestId('storage-other-tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('note-row')).toHaveCount(NOTES);
});

test('damaged data opens recovery, which exports the rest and restores a backup', async ({ page }) => {
  await loseStoredNotes(page);
  await page.getByTestId('recovery-open').click();
  await expect(page.getByTestId('recovery-damaged')).toContainText('missing from: Notes.');
  const { data } = JSON.parse(await download(page, 'recovery-export'));
  expect([data.reminders.length, data.notes.length]).toEqual([3, 0]);

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('backup-restore').click(),
  ]);
  await chooser.setFiles('test/fixtures/sample-backup.json');
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-done')).toBeVisible();
  await expectNotes(page, NOTES);
});

test('no request goes to any other host', async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(socket.url()));
  await restore(page, sampleBackup);
  await download(page, 'backup-create');
  for (const route of ['/', '/calendar', '/modules', '/notes', '/search', '/settings', '/premium']) {
    await page.goto(route);
    await page.waitForLoadState('networkidle');
  }
  expect([...origins]).toEqual([baseURL]);
});
