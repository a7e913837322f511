export type Unsubscribe = () => void;

export interface LifecyclePort {
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
