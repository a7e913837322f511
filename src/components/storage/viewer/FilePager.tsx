import { createContext, memo, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { FilePicture } from './FilePicture';
import { usePlayback, VideoControls } from './VideoControls';
import { useServices } from '../../../context/ServicesContext';
import type { VideoPlayerProps } from '../../../ports/mediaPreview';
import { type DisplayEntry, getDisplayCategory } from '../displayEntry';

/**
 * `Gallery` copies its data to the UI thread and visits all of it in each render. It therefore gets
 * one block of paths with a neighbor at each end, and is remounted when a swipe leaves the block.
 */
const BLOCK_FILE_COUNT = 100;
const MAX_ZOOM_SCALE = 4;
/** Short, because a swipe that starts before the previous one has settled cancels it. */
const SNAP_TIMING = { duration: 150, easing: Easing.out(Easing.cubic) };

/**
 * Each render of `Gallery` resets its zoom and any swipe in progress. It therefore keeps the props
 * that it was mounted with, and its pages read whatever changes from `PageContext`.
 */
const StaticGallery = memo(Gallery<string>, () => true);

interface PageState {
  pageSize?: { width: number; height: number };
  currentPath?: string;
  zoomedPath?: string;
  playerProps?: VideoPlayerProps | null;
}

const PageContext = createContext<PageState>({});

function Page({ file }: { file: DisplayEntry }) {
  const { mediaPreview } = useServices();
  const { pageSize, currentPath, zoomedPath, playerProps } = use(PageContext);
  const isCurrent = file.path === currentPath;
  return (
    <View aria-hidden={!isCurrent} style={pageSize}>
      <FilePicture file={file} isZoomed={isCurrent && file.path === zoomedPath} />
      {isCurrent && playerProps && <mediaPreview.VideoPlayer {...playerProps} />}
    </View>
  );
}

interface Props {
  files: readonly DisplayEntry[];
  index: number;
  /** This and `onSwipeDown` can be called as they were in an earlier render. */
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

/** One file a page, with swipe, pinch and double-tap zoom, and video playback. */
export function FilePager({ files, index, onIndexChange, onSwipeDown }: Props) {
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  const [pageSize, setPageSize] = useState<PageState['pageSize']>();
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

  return (
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={styles.gallery}>
        <PageContext value={{ pageSize, currentPath: currentFile.path, zoomedPath, playerProps }}>
          <StaticGallery
            key={`${startIndex}:${pagePaths.join()}`}
            ref={galleryRef}
            data={pagePaths}
            keyExtractor={(path) => path}
            renderItem={(_path, pageIndex) => <Page file={pageFiles[pageIndex]} />}
            initialIndex={index - startIndex}
            windowSize={3}
            gap={16}
            maxScale={MAX_ZOOM_SCALE}
            snapTimingConfig={SNAP_TIMING}
            tapOnEdgeToItem={false}
            onIndexChange={reportIndex}
            onZoomBegin={(pageIndex) => setZoomedPath(pagePaths[pageIndex])}
            onSwipe={(direction) => direction === 'down' && onSwipeDown()}
          />
        </PageContext>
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
