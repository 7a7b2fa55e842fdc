import type { Href } from 'expo-router';
import { create } from 'zustand';

/** Where a notification or an opened file wants to go. It waits here until the app is loaded and unlocked. */
export const useDestination = create<{ href?: Href }>(() => ({}));

export const openWhenReady = (href: Href): void => useDestination.setState({ href });
