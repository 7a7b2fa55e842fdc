export interface LockPreferences {
  enabled: boolean;
  /** Lets notifications name records although the lock is on. */
  showsDetails: boolean;
}

export const initialLock: LockPreferences = { enabled: false, showsDetails: false };
