import type { AdSlot } from '@/lib/platform/ads';

import { PremiumBanner } from './PremiumBanner';

/** The one place where an ad vendor would plug in. Until then, the app advertises its own Premium. */
const shippedAds: AdSlot = { request: async () => PremiumBanner };

/** Metro drops the `require`, and its module, from a release bundle. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const adSlot: AdSlot = __DEV__ ? require('./simulatedAds').simulatedAds : shippedAds;
