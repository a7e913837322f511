import { useNavigation } from '@react-navigation/native';

import { EntryRow } from '../../components/EntryRow';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useOpenFile } from '../../context/useOpenFile';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatDirectoryPath, getBaseName, getParentPath } from '../../utils/paths';

export function LargeFileRow({ file }: { file: StorageEntry }) {
  const navigation = useNavigation();
  const { rootPath } = useServices().fileSystem;
  const openFile = useOpenFile();

  return (
    <EntryRow
      entry={file}
      detail={formatDirectoryPath(rootPath, getParentPath(file.path))}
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
