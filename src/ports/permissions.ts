/** `media` includes Android 14's selected-photos grant. */
export type StorageAccess = 'all' | 'media' | 'none';

export interface PermissionsPort {
  getStorageAccess(): Promise<StorageAccess>;
  /** Opens the system settings page, and resolves when the user returns from it. */
  requestAllFilesAccess(): Promise<void>;
  /** Shows the system prompt, or the app's settings page once Android no longer prompts. */
  requestMediaAccess(): Promise<void>;
}
