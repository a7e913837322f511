import { t } from '@lingui/core/macro';
import { Fragment, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ClampedText } from '../../components/ClampedText';
import { Icon } from '../../components/Icon';
import { ScrollRow } from '../../components/ScrollRow';
import { Touchable } from '../../components/Touchable';
import { useVolume } from '../../context/VolumeContext';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { getBaseName, listPathChain } from '../../utils/paths';

interface Props {
  directoryPath: string;
  onSelect: (path: string) => void;
}

export function Breadcrumbs({ directoryPath, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const formatDirectory = useDirectoryFormatter();
  const { rootPath } = useVolume();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollRow
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {listPathChain(rootPath, directoryPath).map((path) => {
        const name = getBaseName(formatDirectory(path));
        return (
          <Fragment key={path}>
            {path !== rootPath && (
              <Icon name="chevron-right" color={colors.secondaryText} size={18} />
            )}
            <Touchable
              aria-label={t`Go to ${name}`}
              onPress={() => onSelect(path)}
              style={styles.segment}
            >
              <ClampedText variant="label" color={path === directoryPath ? 'text' : 'primary'}>
                {name}
              </ClampedText>
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollRow>
  );
}

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    content: { gap: 0 },
    segment: {
      minWidth: minTouchSize,
      minHeight: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xxs,
    },
  });
