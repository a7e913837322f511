import { StyleSheet, View } from 'react-native';

import { KeepButton, KeptMark } from './KeepButton';
import { FileTile } from '../../../components/storage/list/FileTile';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { getBaseName } from '../../../utils/paths';

export interface MemberActions {
  onOpen: (file: SuggestedFile) => void;
  onToggle: (file: SuggestedFile) => void;
  /** Makes `file` the one of its set that stays. */
  onKeep: (file: SuggestedFile) => void;
}

export interface MemberProps extends MemberActions {
  file: SuggestedFile;
  /** Undefined for the kept copy, which cannot be selected. */
  isSelected: boolean | undefined;
}

export function PhotoTile({ onKeep, ...tileProps }: MemberProps) {
  const { file } = tileProps;
  const name = getBaseName(file.path);

  return (
    <View style={[styles.cell, useIsFontLarge() && styles.wideCell]}>
      <FileTile {...tileProps} />
      {isKeptCopy(file) ? <KeptMark /> : <KeepButton name={name} onPress={() => onKeep(file)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', paddingHorizontal: 3 },
  wideCell: { width: '50%' },
});
