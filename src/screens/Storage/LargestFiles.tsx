import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EntryRow } from '../../components/EntryRow';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useOpenFile } from '../../context/useOpenFile';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatBytes } from '../../utils/formatNumber';
import { formatDirectoryPath, getBaseName, getParentPath } from '../../utils/paths';

interface Props {
  files: StorageEntry[];
  thresholdBytes: number;
  isScanning: boolean;
}

export function LargestFiles({ files, thresholdBytes, isScanning }: Props) {
  const navigation = useNavigation();
  const { rootPath } = useServices().fileSystem;
  const openFile = useOpenFile();
  const threshold = formatBytes(thresholdBytes);
  const hasNone = files.length === 0 && !isScanning;

  return (
    <>
      <View>
        <AppText role="heading" variant="heading">
          Largest files
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {hasNone ? `No files of ${threshold} or more` : `${threshold} or more`}
        </AppText>
      </View>
      <View>
        {files.map((file) => (
          <EntryRow
            key={file.path}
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
        ))}
      </View>
    </>
  );
}
