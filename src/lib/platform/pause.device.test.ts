import { Platform } from 'react-native';

import { setPresence } from '@test/presence';

import { pause } from './pause';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function hasEnded(paused) {
  const ended = jest.fn();
  void paused.then(ended);
  await Promise.resolve();
  return ended.mock.calls.length > 0;
}

test('on screen, a pause lasts until the next timer', async () => {
  const paused = pause();
  expect(await hasEnded(paused)).toBe(false);
  jest.runOnlyPendingTimers();
  expect(await hasEnded(paused)).toBe(true);
});

test('only Android, whose timers stop in the background, goes on there without one', async () => {
  const begunOnScreen = pause();
  setPresence('background');
  const isAndroid = Platform.OS === 'android';
  expect([await hasEnded(begunOnScreen), await hasEnded(pause())]).toEqual([isAndroid, isAndroid]);
});
