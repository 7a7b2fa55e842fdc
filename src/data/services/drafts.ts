import { create } from 'zustand';

/** Unsaved input, by editor. It lives outside the screens, which the lock unmounts. */
export const useDrafts = create<Record<string, object | undefined>>(() => ({}));

export const keepDraft = (key: string, values: object): void => useDrafts.setState({ [key]: values });

export const dropDraft = (key: string): void => useDrafts.setState({ [key]: undefined });

export const hasUnsavedInput = (): boolean => Object.values(useDrafts.getState()).some(Boolean);

const INLINE = 'inline:';

/** The key for a field that is part of a screen, like quick add. Its text waits there when the screen is left. */
export const inlineKey = (name: string): string => INLINE + name;

export const hasEditorInput = (): boolean =>
  Object.entries(useDrafts.getState()).some(([key, draft]) => draft && !key.startsWith(INLINE));
