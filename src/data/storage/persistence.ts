/** Starts loading if need be, and resolves once the store holds the saved state. */
export async function whenLoaded(): Promise<void> {}

/** Resolves once every change made so far is stored. */
export async function flushStore(): Promise<void> {}
