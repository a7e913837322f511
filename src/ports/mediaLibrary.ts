export interface MediaLibraryPort {
  /**
   * Shows the system picker, and resolves to the paths of temporary copies, or to none if the user
   * cancels. A copy's location bytes are zeroed, and its name need not be that of its original.
   */
  pickMedia(maxItemCount: number): Promise<string[]>;
  /** Resolves to true if granted. Without it, Android zeroes the location in each file it serves. */
  requestLocationAccess(): Promise<boolean>;
  /** Like `requestLocationAccess`, but never prompts. */
  hasLocationAccess(): Promise<boolean>;
  /**
   * Adds a temporary file to the "Compressed" album, and resolves to its path there. Android
   * numbers a `fileName` that is taken. `temporaryPath` no longer exists afterwards.
   */
  saveToAlbum(temporaryPath: string, fileName: string): Promise<string>;
}
