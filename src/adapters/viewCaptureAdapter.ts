import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import { getTemporaryDirectory } from './cacheDirectory';
import type { ViewCapturePort } from '../ports/viewCapture';
import { toFilePath } from '../utils/fileUri';

export function createViewCaptureAdapter(): ViewCapturePort {
  return {
    async captureView(viewRef, fileName) {
      // The library's own file would get a random name and could be on external storage.
      const pngBase64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
      const file = new File(getTemporaryDirectory(), fileName);
      file.write(pngBase64, { encoding: 'base64' });
      return toFilePath(file.uri);
    },
  };
}
