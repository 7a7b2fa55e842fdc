export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

export type Cause = 'full' | 'denied' | 'missing' | 'damaged' | 'incomplete' | 'tooLarge' | 'insecure';

/** A failure whose cause the app can tell in the user's language. The message is for developers. */
export class KnownError extends Error {
  constructor(
    readonly kind: Cause,
    message: string,
  ) {
    super(message);
  }
}
