import type { Instant } from '@/lib/dates/wallClock';

export interface PremiumRecord {
  isPremium: boolean;
  checkedAt?: Instant;
}

export const initialPremium: PremiumRecord = { isPremium: false };
