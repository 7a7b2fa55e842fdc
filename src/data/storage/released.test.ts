// Release 1.0.0 wrote both fixtures from one state, which has every collection and every optional field.
// They stand for what users hold, so they are never edited or written again.
import { readFileSync } from 'node:fs';

import { memoryStore } from '@test/doubles/keyValueStore';
import storedV1 from '@test/fixtures/stored-v1.json';
import { launch, reloaded } from '@test/storage';

import { readBackup } from './backup/read';
import { writeBackup } from './backup/write';

const backupV1 = readFileSync('test/fixtures/backup-v1.json', 'utf8');

// What they hold is read here without the app's code, so that a field which it drops is missed.
const { values, chunks } = JSON.parse(storedV1.root);
const records = Object.fromEntries(
  Object.entries(chunks).map(([name, ids]) => [
    name,
    ids.flatMap((id) => JSON.parse(storedV1[`chunk:${name}:${id}`])),
  ]),
);

const releasedDisk = () => memoryStore(Object.entries(storedV1));

test('stored format 1 opens whole, and stays whole through a save', async () => {
  const disk = releasedDisk();
  const app = await launch(disk);
  expect(app.store.getState()).toMatchObject({ ...values, ...records });

  const notes = records.notes.slice(1);
  app.store.setState({ notes });
  await app.flushStore();
  expect(await reloaded(disk)).toMatchObject({ ...values, ...records, notes });
});

test('a version 1 backup restores whole', async () => {
  expect(await readBackup(backupV1)).toMatchObject({ settings: values.settings, records });
});

test('so does one with a series that ends on the day to which its first date was moved', async () => {
  const moves = [{ day: '2027-01-04', to: '2027-01-02T19:00' }];
  const reminders = [{ ...records.reminders[0], moves, endDate: '2027-01-02' }];
  const text = JSON.stringify({ ...JSON.parse(backupV1), data: { reminders } });
  expect(await readBackup(text)).toMatchObject({ records: { reminders } });
});

test('a backup of stored format 1 holds all that the release put in one', async () => {
  const released = JSON.parse(backupV1);
  const text = await writeBackup(await reloaded(releasedDisk()), new Date(released.createdAt));
  expect(JSON.parse(text)).toMatchObject(released);
});
