import { Platform } from 'react-native';

type Answer = { success: true } | { success: false; error: string };

let settle: ((answer: Answer) => void) | undefined;

/** The phone behind expo-local-authentication. A prompt stays open until the test answers it. */
export const phoneLock = {
  hasSensor: true,
  /** 0: no screen lock. 1: a passcode. 3: biometrics too. */
  level: 3,
  prompts: [] as object[],

  isPrompting: () => settle !== undefined,

  async open(options: object): Promise<Answer> {
    phoneLock.prompts.push(options);
    if (phoneLock.level === 0) {
      return { success: false, error: Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
    }
    if (settle) return { success: false, error: 'app_cancel' };
    return new Promise((resolve) => (settle = resolve));
  },

  /** `success`, or one of the library's error codes. */
  answer(outcome: string) {
    settle?.(outcome === 'success' ? { success: true } : { success: false, error: outcome });
    settle = undefined;
  },

  reset() {
    settle = undefined;
    Object.assign(phoneLock, { hasSensor: true, level: 3, prompts: [] });
  },
};
