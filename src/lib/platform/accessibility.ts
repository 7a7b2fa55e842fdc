import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions, so it is told. Elsewhere `aria-live` speaks. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Tells a browser which language to read the page in. */
export function declareLanguage(language: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
