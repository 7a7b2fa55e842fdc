/** Lets the screen draw and answer in the middle of long work. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
