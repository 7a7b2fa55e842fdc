import type { PrivacyScreen } from './privacyScreen';

/** A page has no say over the browser's tab previews or its file chooser. */
export const privacyScreen: PrivacyScreen = {
  setShielded: () => Promise.resolve(),
  closeSystemSheets: () => Promise.resolve(),
};
