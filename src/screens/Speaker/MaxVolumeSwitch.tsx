import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';

export function MaxVolumeSwitch({ onChange }: { onChange: () => void }) {
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector((state) => state.settings.speakerMaxVolumeConsent);
  const [isConfirming, setIsConfirming] = useState(false);

  function saveConsent(speakerMaxVolumeConsent: boolean): void {
    setIsConfirming(false);
    dispatch(updateSettings({ speakerMaxVolumeConsent }));
    onChange();
  }

  return (
    <>
      <SwitchRow
        title={t`Maximum volume`}
        description={t`Loud: keep it away from ears.`}
        value={hasConsent}
        onValueChange={(isOn) => (isOn ? setIsConfirming(true) : saveConsent(false))}
      />
      {isConfirming && (
        <AppDialog
          title={t`Use maximum volume?`}
          message={t`It works best, but it can harm hearing up close. Keep the phone away from people's and pets' ears. Your volume goes back when the sound stops.`}
          actions={[{ label: t`Allow`, onPress: () => saveConsent(true) }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
