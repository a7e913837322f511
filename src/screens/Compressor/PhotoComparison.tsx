import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FilterBar } from '../../components/FilterBar';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { FooterHeightProvider } from '../../context/FooterHeightContext';
import { useServices } from '../../context/ServicesContext';
import type { DoneJob } from '../../domain/compressionQueue/job';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';
import { getBaseName } from '../../utils/paths';

/** Both versions stay mounted in one frame, so that switching shows only their difference. */
export function PhotoComparison({ job, onClose }: { job: DoneJob; onClose: () => void }) {
  const styles = useThemedStyles(createStyles);
  const { mediaPreview } = useServices();
  const [visiblePath, setVisiblePath] = useState(job.output.path);
  const [isZoomed, setIsZoomed] = useState(false);
  const sourceSize = formatBytes(job.source.sizeBytes);
  const outputSize = formatBytes(job.output.sizeBytes);
  const versions = [
    { file: job.source, value: job.source.path, label: t`Before · ${sourceSize}` },
    { file: job.output, value: job.output.path, label: t`After · ${outputSize}` },
  ];

  const zoomButton = (
    <IconButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={isZoomed ? t`Zoom out` : t`Zoom in`}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );
  const versionPicker = (
    <View style={styles.versionPicker}>
      <FilterBar
        label={t`Version`}
        isWrapping
        options={versions}
        selectedValue={visiblePath}
        onSelect={setVisiblePath}
      />
    </View>
  );

  return (
    <Modal animationType="fade" onRequestClose={onClose}>
      {/* A modal is a separate window, with insets of its own. */}
      <SafeAreaProvider style={styles.background}>
        {/* This footer must not overwrite the height of the one below the modal. */}
        <FooterHeightProvider>
          <Screen
            title={t`Before and after`}
            subtitle={getBaseName(job.output.path)}
            headerActions={zoomButton}
            footer={versionPicker}
            onBack={onClose}
          >
            <View style={styles.frame}>
              {versions.map(({ file, value: path, label }) => (
                <View
                  key={path}
                  accessible
                  role="img"
                  aria-label={label}
                  aria-hidden={path !== visiblePath}
                  style={[
                    isZoomed ? styles.zoomed : StyleSheet.absoluteFill,
                    path !== visiblePath && styles.hidden,
                  ]}
                >
                  <mediaPreview.MediaImage file={file} contentFit="contain" isZoomed={isZoomed} />
                </View>
              ))}
            </View>
          </Screen>
        </FooterHeightProvider>
      </SafeAreaProvider>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: { flex: 1, backgroundColor: colors.background },
    frame: { flex: 1, overflow: 'hidden' },
    // A larger layout decodes the image again, while a transform would only stretch its pixels.
    zoomed: { position: 'absolute', top: '-100%', left: '-100%', width: '300%', height: '300%' },
    hidden: { opacity: 0 },
    versionPicker: { alignSelf: 'center', maxWidth: '100%' },
  });
