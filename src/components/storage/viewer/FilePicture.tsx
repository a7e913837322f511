import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { isVisualCategory } from '../../../utils/fileCategories';
import { ClampedText } from '../../ClampedText';
import { IconBadge } from '../../IconBadge';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import { type DisplayEntry, getDisplayCategory, getDisplayName } from '../displayEntry';

/** Fills its parent with a whole photo or video frame, or else with the file's icon and name. */
export function FilePicture({ file, isZoomed }: { file: DisplayEntry; isZoomed?: boolean }) {
  const styles = useThemedStyles(createStyles);
  const { MediaImage } = useServices().mediaPreview;
  const [failedPath, setFailedPath] = useState<string>();
  const { path } = file;
  const category = getDisplayCategory(file);

  if (isVisualCategory(category) && path !== failedPath) {
    return (
      <>
        <MediaImage file={file} contentFit="contain" onError={() => setFailedPath(path)} />
        {isZoomed && category === 'images' && (
          <MediaImage file={file} contentFit="contain" isZoomed />
        )}
      </>
    );
  }
  const { icon, accent } = CATEGORY_APPEARANCE[category];
  return (
    <View style={styles.placeholder}>
      <IconBadge icon={icon} accent={accent} shape="circle" />
      <ClampedText variant="heading" align="center" numberOfLines={4}>
        {getDisplayName(file)}
      </ClampedText>
      <ClampedText variant="detail" color="secondaryText" align="center">
        {t`Sparebyte can't show this file. Open it to see it in another app.`}
      </ClampedText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    placeholder: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xxl,
    },
  });
