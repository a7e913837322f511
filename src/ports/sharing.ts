/** Every way in which data leaves the app. Each call follows an explicit user action. */
export interface SharingPort {
  /** Opens a file of shared storage in its viewer. Resolves to false if no app handles its type. */
  openFile(path: string): Promise<boolean>;
  /** Takes files of shared storage or the app's temporary directory. Resolves once the sheet opens. */
  shareFiles(paths: string[]): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
