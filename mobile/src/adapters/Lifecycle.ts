export type Unsubscribe = () => void;

export interface Lifecycle {
  /** listener runs each time the app returns to the foreground. */
  onResume(listener: () => void): Unsubscribe;
  /** listener runs each time the app moves to the background, where timers stop. */
  onPause(listener: () => void): Unsubscribe;
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
