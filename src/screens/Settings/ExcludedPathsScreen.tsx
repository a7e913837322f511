import { t } from '@lingui/core/macro';

import { RecordRow } from './RecordRow';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ExcludedPathsGate } from '../../components/storage/ExcludedPathsGate';
import { VirtualList } from '../../components/VirtualList';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { removeExcludedPath } from '../../store/settingsSlice';
import { getBaseName, getParentPath } from '../../utils/paths';

export function ExcludedPathsScreen() {
  const formatDirectory = useDirectoryFormatter();
  const dispatch = useAppDispatch();
  const excludedPaths = useAppSelector((state) => state.settings.excludedPaths);

  function renderRow({ item: path }: { item: string }) {
    const name = getBaseName(path);
    return (
      <RecordRow
        icon="eye-off-outline"
        accent="amber"
        title={name}
        description={formatDirectory(getParentPath(path))}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t`Stop excluding ${name}`}
            onPress={() => dispatch(removeExcludedPath(path))}
          />
        }
      />
    );
  }

  return (
    <ExcludedPathsGate title={t`Excluded items`}>
      <Screen title={t`Excluded items`}>
        <VirtualList
          data={excludedPaths}
          keyExtractor={(path) => path}
          renderItem={renderRow}
          ListHeaderComponent={
            excludedPaths.length > 0 ? (
              <Banner
                message={t`Sparebyte never suggests deleting these. Taking one off this list doesn't delete it.`}
              />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="eye-off-outline"
              title={t`Nothing excluded`}
              description={t`Choose “Never show this” on a scan result to leave it out of later scans.`}
            />
          }
        />
      </Screen>
    </ExcludedPathsGate>
  );
}
