import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton';
import { EntryRow } from '../../components/storage/EntryRow';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { useOpenFile } from '../../hooks/useOpenFile';
import type { StorageEntry } from '../../ports/fileSystem';
import { getBaseName, getParentPath } from '../../utils/paths';

export function LargeFileRow({ file }: { file: StorageEntry }) {
  const navigation = useNavigation();
  const formatDirectory = useDirectoryFormatter();
  const openFile = useOpenFile();
  const fileName = getBaseName(file.path);

  return (
    <EntryRow
      entry={file}
      detail={formatDirectory(getParentPath(file.path))}
      onPress={() => openFile(file.path)}
      trailing={
        <IconButton
          icon="folder-search-outline"
          variant="plain"
          label={t`Show ${fileName} in Files`}
          onPress={() => navigation.navigate('Files', { revealedPath: file.path })}
        />
      }
    />
  );
}
