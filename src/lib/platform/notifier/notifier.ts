import type { SoundName } from '../sound';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Alert {
  /** Scheduling an id again replaces it. */
  id: string;
  kind: 'reminder' | 'alarm';
  title: string;
  body: string;
  sound: SoundName | 'system';
  /** Heads its group in Android's notification settings. */
  channelName: string;
  /** The buttons' labels. */
  actions: { done?: string; snooze: string };
  /** Done needs the app to be unlocked, so it opens it on every platform. */
  doneOpensApp?: boolean;
  /** Keeps its local time in another zone, on a system that can do so by itself. */
  isOnWallClock: boolean;
}

export interface PendingAlert {
  id: string;
  fireAt: number;
  /** What `signatureOf` gave for it. Absent when it has to be scheduled afresh. */
  signature?: string;
}

export interface AlertEvent {
  /** `fired` comes only while the app is open. The others are the user's answers. */
  type: 'fired' | 'opened' | 'done' | 'snooze';
  id: string;
  /** With the id, it identifies one delivery. */
  deliveredAt: number;
}

export interface Notifier {
  /** `fireAt` lies in the future. Resolves to the id, or to null when permission is missing. */
  schedule(alert: Alert, fireAt: Date): Promise<string | null>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  pending(): Promise<PendingAlert[]>;
  /** The ids that stand in the tray. */
  delivered(): Promise<string[]>;
  clearDelivered(id: string): Promise<void>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** Only a browser's permission can change without the app being left and resumed. */
  watchPermission?(listener: () => void): Promise<() => void>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
  /** True of a page, which rings by itself and only while it is open. */
  ringsInPage: boolean;
  /** Also reports the answer that launched the app. Returns the function that stops listening. */
  subscribe(listener: (event: AlertEvent) => void): () => void;
}

/** Past this, an undelivered alert would confuse more than help. */
export const TOO_LATE_MS = 60 * 60_000;

export const signatureOf = (alert: Alert): string => JSON.stringify(alert);
