import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { FilePager } from './FilePager';
import { type ViewerAction, ViewerActions, ViewerDetails, ViewerHeader } from './ViewerBars';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { darkTheme } from '../../../theme/themes';
import { Overlay } from '../../Overlay';
import type { DisplayEntry } from '../displayEntry';

interface Props<File> {
  /** If the current file leaves this list, the next one is shown. An empty list calls `onClose`. */
  files: readonly File[];
  initialFile: File;
  /** Returns undefined for a file that cannot be selected. */
  isSelected?: (file: File) => boolean | undefined;
  onToggle?: (file: File) => void;
  /** Returns a line to show below the size, date and directory. */
  describeFile?: (file: File) => string | undefined;
  getActions?: (file: File) => ViewerAction[];
  onClose: () => void;
}

/** An index into `files` that stays with its file when the list changes. */
function useFileIndex(files: readonly DisplayEntry[], initialFile: DisplayEntry) {
  const [position, setPosition] = useState({ files: [initialFile] as typeof files, index: 0 });
  let { index } = position;
  if (position.files !== files) {
    const path = position.files.at(index)?.path;
    const newIndex = files.findIndex((file) => file.path === path);
    index = newIndex >= 0 ? newIndex : Math.min(index, files.length - 1);
    setPosition({ files, index });
  }
  return {
    index,
    setIndex: (nextIndex: number) => setPosition((current) => ({ ...current, index: nextIndex })),
  };
}

/** The one full-screen viewer, dark in both themes. It is open for as long as it is mounted. */
export function FileViewer<File extends DisplayEntry>({
  files,
  initialFile,
  isSelected,
  onToggle,
  describeFile,
  getActions,
  onClose,
}: Props<File>) {
  const openFile = useOpenFile();
  const isFocused = useIsFocused();
  const { index, setIndex } = useFileIndex(files, initialFile);
  const file = files.at(index);

  useEffect(() => {
    if (!file) {
      onClose();
    }
  }, [file, onClose]);

  // An overlay would cover the screen that one of its actions has opened.
  if (!file || !isFocused) {
    return null;
  }

  const actions: ViewerAction[] = [
    ...(getActions?.(file) ?? []),
    { icon: 'open-in-new', label: t`Open`, onPress: () => openFile(file.path) },
  ];

  return (
    <Overlay>
      <Modal visible onDismiss={onClose} style={styles.modal} contentContainerStyle={styles.fill}>
        <ThemeProvider theme={darkTheme}>
          <StatusBar style="light" />
          <NavigationBar style="light" />
          <SafeAreaView style={styles.fill}>
            <ViewerHeader
              file={file}
              index={index}
              fileCount={files.length}
              isSelected={isSelected?.(file)}
              onToggle={() => onToggle?.(file)}
              onClose={onClose}
            />
            <FilePager files={files} index={index} onIndexChange={setIndex} onSwipeDown={onClose} />
            <ViewerDetails
              file={file}
              index={index}
              fileCount={files.length}
              note={describeFile?.(file)}
              onIndexChange={setIndex}
            />
            <ViewerActions actions={actions} />
          </SafeAreaView>
        </ThemeProvider>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0, backgroundColor: 'black' },
  fill: { flex: 1 },
});
