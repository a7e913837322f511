import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Breadcrumbs } from './Breadcrumbs';
import {
  type BrowserView,
  changeOrder,
  DATE_ORDER,
  enterDirectory,
  isFilesOnlyView,
  getGridOrder,
  isSearchView,
  NAME_ORDER,
  SIZE_ORDER,
} from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { FilterBar } from '../../components/FilterBar';
import { SearchField } from '../../components/SearchField';
import { SortMenu } from '../../components/SortMenu';
import { getCategoryTitle } from '../../components/storage/categoryAppearance';
import { LayoutButton } from '../../components/storage/list/LayoutButton';
import { VolumePicker } from '../../components/storage/VolumeSwitch';
import { useVolume, useVolumes } from '../../context/VolumeContext';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useShowVolume } from '../../hooks/useVolumeNavigation';
import type { Theme } from '../../theme/themes';
import { FILE_CATEGORIES } from '../../utils/fileCategories';

interface Props {
  view: BrowserView;
  list: EntryList | null;
  index: StorageIndex | null;
  /** The toolbar keeps its space, so that rows do not move when a selection starts. */
  disabled: boolean;
  onViewChange: (view: BrowserView) => void;
}

export function BrowserToolbar({ view, list, index, disabled, onViewChange }: Props) {
  const styles = useThemedStyles(createStyles);
  const volumes = useVolumes();
  const volume = useVolume();
  const showVolume = useShowVolume();
  const { rootPath } = volume;
  const isGrid = Boolean(list?.grid);

  useEffect(() => {
    if (disabled) {
      Keyboard.dismiss();
    }
  }, [disabled]);

  return (
    <View aria-hidden={disabled} style={[styles.toolbar, disabled && styles.disabled]}>
      {view.directoryPath === rootPath && !isFilesOnlyView(view) && (
        <VolumePicker volumes={volumes} selectedVolume={volume} onSelect={showVolume} />
      )}
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={view.directoryPath === rootPath ? t`Search by name` : t`Search here`}
            value={view.query}
            onChangeText={(query) => onViewChange({ ...view, query })}
          />
        </View>
        {list && list.mediaFiles.length > 0 && !isSearchView(view) && (
          <LayoutButton
            isGrid={isGrid}
            onPress={() => onViewChange({ ...view, layout: isGrid ? 'list' : 'grid' })}
          />
        )}
        <SortMenu
          options={[
            { ...NAME_ORDER, label: t`Name` },
            { ...SIZE_ORDER, label: t`Size` },
            { ...DATE_ORDER, label: t`Date` },
          ]}
          order={isGrid ? getGridOrder(view) : view.order}
          onChange={(order) => onViewChange(changeOrder(view, order))}
        />
      </View>
      {view.category ? (
        <FilterBar
          label={t`Category`}
          options={FILE_CATEGORIES.map((category) => ({
            value: category,
            label: getCategoryTitle(category),
            count: index?.totalsByCategory[category].count,
          }))}
          selectedValue={view.category}
          onSelect={(category) => onViewChange({ ...view, category })}
        />
      ) : (
        <Breadcrumbs
          directoryPath={view.directoryPath}
          onSelect={(path) => onViewChange(enterDirectory(view, path))}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing, disabledOpacity }: Theme) =>
  StyleSheet.create({
    toolbar: { paddingHorizontal: spacing.lg },
    disabled: { opacity: disabledOpacity, pointerEvents: 'none' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    search: { flex: 1 },
  });
