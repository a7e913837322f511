import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { MediaImageProps, MediaPreviewPort } from '../ports/mediaPreview';
import { toFileUri } from '../utils/fileUri';

function MediaImage({ path, contentFit }: MediaImageProps) {
  return (
    <Image
      source={{ uri: toFileUri(path) }}
      recyclingKey={path}
      contentFit={contentFit}
      // A disk cache would take space and keep the picture of a deleted photo.
      cachePolicy="memory"
      autoplay={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createMediaPreviewAdapter(): MediaPreviewPort {
  return { MediaImage };
}
