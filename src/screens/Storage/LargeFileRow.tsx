import { useNavigation } from '@react-navigation/native';

import { EntryRow } from '../../components/EntryRow';
import { IconButton } from '../../components/IconButton';
import { useDirectoryFormatter } from '../../components/useDirectoryFormatter';
import { useOpenFile } from '../../context/useOpenFile';
import type { StorageEntry } from '../../ports/fileSystem';
import { getBaseName, getParentPath } from '../../utils/paths';

export function LargeFileRow({ file }: { file: StorageEntry }) {
  const navigation = useNavigation();
  const formatDirectory = useDirectoryFormatter();
  const openFile = useOpenFile();

  return (
    <EntryRow
      entry={file}
      detail={formatDirectory(getParentPath(file.path))}
      onPress={() => openFile(file.path)}
      trailing={
        <IconButton
          icon="folder-search-outline"
          variant="plain"
          label={`Show ${getBaseName(file.path)} in Files`}
          onPress={() => navigation.navigate('Files', { revealedPath: file.path })}
        />
      }
    />
  );
}
