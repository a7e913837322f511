/** Every way in which data leaves the app. Each call follows an explicit user action. */
export interface SharingPort {
  /** Opens a file of shared storage in its viewer. Resolves to false if no app handles its type. */
  openFile(path: string): Promise<boolean>;
  /** Takes files of shared storage, or a single file of the app's cache directory. */
  shareFiles(paths: string[]): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
