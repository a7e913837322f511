import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { MIN_TARGET_BYTES, parseTargetBytes } from './targetAmounts';
import { AppDialog } from '../../../components/AppDialog';
import { TextField } from '../../../components/TextField';
import { formatDecimal, formatInteger } from '../../../utils/formatNumber';
import { GB } from '../../../utils/units';

interface Props {
  totalBytes: number;
  onSubmit: (targetBytes: number) => void;
  onClose: () => void;
}

export function TargetDialog({ totalBytes, onSubmit, onClose }: Props) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const targetBytes = parseTargetBytes(text, totalBytes);
  const minimum = formatDecimal(MIN_TARGET_BYTES / GB, 1);
  const maximum = formatInteger(Math.floor(totalBytes / GB));

  function submitTarget(): void {
    setHasSubmitted(true);
    if (targetBytes) {
      onSubmit(targetBytes);
      onClose();
    }
  }

  return (
    <AppDialog
      title={t`How much do you need?`}
      actions={[{ label: t`Set target`, onPress: submitTarget }]}
      onCancel={onClose}
    >
      <TextField
        label={t`Free space in GB`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTarget}
        inputMode="decimal"
        maxLength={10}
        autoFocus
        errorMessage={
          hasSubmitted && !targetBytes ? t`Enter a number from ${minimum} to ${maximum}.` : null
        }
      />
    </AppDialog>
  );
}
