import type { ComponentType } from 'react';

/** A source of banners. It is handed nothing, and the banner it returns gets no props. */
export interface AdSlot {
  /** Resolves with nothing when the request is refused. */
  request(): Promise<ComponentType | undefined>;
}
