import { phoneLock } from '@test/doubles/phoneLock';

import { biometrics } from './biometrics';

const texts = { appName: 'App', reason: 'Unlock', cancel: 'Cancel', usePasscode: 'Use passcode' };

function answerWith(outcome) {
  const result = biometrics.prompt(texts);
  phoneLock.answer(outcome);
  return result;
}

beforeEach(phoneLock.reset);

test('the prompt is in the app language, and falls back to the passcode', async () => {
  expect(await answerWith('success')).toBe('verified');
  expect(phoneLock.prompts).toEqual([
    {
      promptMessage: 'Unlock',
      cancelLabel: 'Cancel',
      fallbackLabel: 'Use passcode',
      disableDeviceFallback: false,
    },
  ]);
});

test.each([
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'interrupted'],
  ['system_cancel', 'interrupted'],
  ['invalid_context', 'interrupted'],
  ['authentication_failed', 'notRecognized'],
  ['unable_to_process', 'unreadable'],
  ['timeout', 'timedOut'],
  ['lockout', 'tooManyAttempts'],
  ['user_fallback', 'passcodeNeeded'],
  ['not_enrolled', 'notEnrolled'],
  ['passcode_not_set', 'noPasscode'],
  ['not_available', 'unavailable'],
  ['no_space', 'storageFull'],
  ['missing_usage_description', 'notPermitted'],
  ['unknown', 'unknown'],
  ['unknown: -1004, User interaction required.', 'unknown'],
])('on a phone with a passcode, %s fails as %s', async (error, failure) => {
  phoneLock.level = 1;
  expect(await answerWith(error)).toBe(failure);
});

test('a phone with no screen lock is unprotected', async () => {
  phoneLock.level = 0;
  expect(await biometrics.prompt(texts)).toBe('unprotected');
});

test('a cancel stays a cancel, even if the system then reports no screen lock', async () => {
  const result = answerWith('user_cancel');
  phoneLock.level = 0;
  expect(await result).toBe('cancelled');
});

test.each([
  [{ level: 3 }, 'enrolled'],
  [{ level: 1 }, 'notEnrolled'],
  [{ level: 1, hasSensor: false }, 'unavailable'],
])('support on a phone with %j is %s', async (phone, support) => {
  Object.assign(phoneLock, phone);
  expect(await biometrics.support()).toBe(support);
});
