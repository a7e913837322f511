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
    return (
      <RecordRow
        icon="eye-off-outline"
        accent="amber"
        title={getBaseName(path)}
        description={formatDirectory(getParentPath(path))}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={`Stop excluding ${getBaseName(path)}`}
            onPress={() => dispatch(removeExcludedPath(path))}
          />
        }
      />
    );
  }

  return (
    <ExcludedPathsGate title="Excluded items">
      <Screen title="Excluded items">
        <VirtualList
          data={excludedPaths}
          keyExtractor={(path) => path}
          renderItem={renderRow}
          ListHeaderComponent={
            excludedPaths.length > 0 ? (
              <Banner message="Sparebyte never suggests deleting these. Taking one off this list doesn't delete it." />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="eye-off-outline"
              title="Nothing excluded"
              description={
                'Choose "Never show this" on a scan result to leave it out of later scans.'
              }
            />
          }
        />
      </Screen>
    </ExcludedPathsGate>
  );
}
