import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapturePort {
  /** Renders the whole view, also its off-screen part, to a temporary PNG. Resolves to its path. */
  captureView(viewRef: RefObject<View | null>, fileName: string): Promise<string>;
}
