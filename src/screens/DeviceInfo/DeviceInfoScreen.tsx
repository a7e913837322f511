import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { buildDeviceSections, formatSectionsAsText } from './deviceSections';
import { SectionCard } from './SectionCard';
import { useDeviceReadings } from './useDeviceReadings';
import { LoadingState } from '../../components/LoadingState';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useDiskSpace } from '../../context/VolumeContext';
import { useAppDispatch } from '../../store/hooks';
import { showError, showMessage } from '../../store/messageSlice';
import { refreshDiskSpace } from '../../store/storageStatusSlice';

export function DeviceInfoScreen() {
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const readings = useDeviceReadings();
  const diskSpace = useDiskSpace();

  useEffect(() => {
    dispatch(refreshDiskSpace());
  }, [dispatch]);

  if (!readings) {
    return (
      <Screen title={t`Device info`}>
        <LoadingState label={t`Reading your phone's details…`} />
      </Screen>
    );
  }

  const sections = buildDeviceSections(readings, diskSpace);

  function copySections(): void {
    sharing.copyText(formatSectionsAsText(sections)).then(
      () => dispatch(showMessage(t`Device info copied.`)),
      (error) => dispatch(showError('copyText', error, t`Couldn't copy. Try again.`)),
    );
  }

  return (
    <Screen
      title={t`Device info`}
      footer={<PillButton label={t`Copy all`} onPress={copySections} />}
    >
      <ScrollContent>
        {sections.map((section) => (
          <SectionCard key={section.id} section={section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
