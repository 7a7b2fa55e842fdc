import type * as device from './shareText';

/** Most desktop browsers have no share sheet. */
export const shareText: typeof device.shareText = async (title, text) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'clipboard';
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    const wasCancelled = error.name === 'AbortError';
    if (!wasCancelled) throw error;
  });
  return 'sheet';
};
