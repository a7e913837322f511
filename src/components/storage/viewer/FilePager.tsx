import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { FilePicture } from './FilePicture';
import { usePlayback, VideoControls } from './VideoControls';
import { useServices } from '../../../context/ServicesContext';
import { type DisplayEntry, getDisplayCategory } from '../displayEntry';

/**
 * `Gallery` copies its data to the UI thread and visits all of it in each render. It therefore gets
 * one block of files with a neighbor at each end, and is remounted when a swipe leaves the block.
 */
const BLOCK_FILE_COUNT = 100;
const MAX_ZOOM_SCALE = 4;

interface Props {
  files: readonly DisplayEntry[];
  index: number;
  /** `Gallery` keeps calling the function that it was mounted with. */
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

/** One file a page, with swipe, pinch and double-tap zoom, and video playback. */
export function FilePager({ files, index, onIndexChange, onSwipeDown }: Props) {
  const { mediaPreview } = useServices();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [zoomedPath, setZoomedPath] = useState<string>();
  const currentFile = files[index];
  const { playerProps, controlsProps } = usePlayback(currentFile.path);

  const blockStartIndex = index - (index % BLOCK_FILE_COUNT);
  const startIndex = Math.max(0, blockStartIndex - 1);
  const pageFiles = files.slice(startIndex, blockStartIndex + BLOCK_FILE_COUNT + 1);
  const pagePaths = pageFiles.map((file) => file.path);

  useEffect(() => {
    if (galleryIndexRef.current !== index) {
      galleryIndexRef.current = index;
      galleryRef.current?.setIndex(index - startIndex);
    }
  }, [index, startIndex]);

  function reportIndex(pageIndex: number): void {
    if (galleryIndexRef.current !== startIndex + pageIndex) {
      galleryIndexRef.current = startIndex + pageIndex;
      onIndexChange(startIndex + pageIndex);
    }
  }

  function renderPage(path: string, pageIndex: number) {
    const isCurrent = path === currentFile.path;
    return (
      <View aria-hidden={!isCurrent} style={pageSize}>
        <FilePicture file={pageFiles[pageIndex]} isZoomed={isCurrent && path === zoomedPath} />
        {isCurrent && playerProps && <mediaPreview.VideoPlayer {...playerProps} />}
      </View>
    );
  }

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={styles.gallery}>
        <Gallery
          key={`${startIndex}:${pagePaths.join()}`}
          ref={galleryRef}
          data={pagePaths}
          keyExtractor={(path) => path}
          renderItem={renderPage}
          initialIndex={index - startIndex}
          windowSize={3}
          gap={16}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={reportIndex}
          onZoomBegin={(pageIndex) => setZoomedPath(pagePaths[pageIndex])}
          onSwipe={(direction) => direction === 'down' && onSwipeDown()}
        />
      </View>
      {/* The gesture view of `Gallery` covers its pages, so a control cannot be on a page. */}
      {getDisplayCategory(currentFile) === 'videos' && <VideoControls {...controlsProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, justifyContent: 'flex-end' },
  gallery: { ...StyleSheet.absoluteFill, zIndex: 0 },
});
