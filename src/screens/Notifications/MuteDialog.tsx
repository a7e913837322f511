import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { MuteModeOptions } from './MuteModeOptions';
import { MutePreview } from './MutePreview';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { TextField } from '../../components/TextField';
import {
  exceedsKeywordLimits,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  parseKeywords,
} from '../../domain/notifications/muteRules';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type AppIdentity, muteApp } from '../../store/mutedAppsSlice';

/** Mutes `app`, or edits the rule that it has. */
export function MuteDialog({ app, onClose }: { app: AppIdentity; onClose: () => void }) {
  const { packageName, appLabel } = app;
  const dispatch = useAppDispatch();
  const savedRule = useAppSelector((state) =>
    state.mutedApps.apps.find((mutedApp) => mutedApp.packageName === packageName),
  );
  const savedKeywordText = savedRule?.keywords.join(', ') ?? '';
  const [mode, setMode] = useState(savedRule?.mode ?? 'always');
  const [keywordText, setKeywordText] = useState(savedKeywordText);
  const needsKeywords = mode !== 'always';
  const rule = useMemo(
    () => ({ packageName, mode, keywords: needsKeywords ? parseKeywords(keywordText) : [] }),
    [packageName, mode, needsKeywords, keywordText],
  );
  const errorMessage = exceedsKeywordLimits(rule.keywords)
    ? t`Use up to ${MAX_KEYWORD_COUNT} words or phrases, of up to ${MAX_KEYWORD_LENGTH} characters each.`
    : null;
  const hasValidKeywords = rule.keywords.length > 0 && errorMessage === null;

  async function saveRule(): Promise<void> {
    if (await dispatch(muteApp({ ...rule, appLabel }))) {
      onClose();
    }
  }

  return (
    <AppDialog
      title={t`Mute ${appLabel}?`}
      message={t`Its notifications go straight to History, even while Sparebyte is closed.`}
      actions={[
        {
          label: savedRule ? t`Save` : t`Mute app`,
          disabled: needsKeywords && !hasValidKeywords,
          onPress: saveRule,
        },
      ]}
      onCancel={onClose}
      isDismissable={keywordText === savedKeywordText}
    >
      <MuteModeOptions selectedMode={mode} onSelect={setMode} />
      {needsKeywords && (
        <TextField
          label={t`Words, separated by commas`}
          placeholder={
            mode === 'except' ? t`For example: delivery, order` : t`For example: sale, % off`
          }
          value={keywordText}
          errorMessage={errorMessage}
          onChangeText={setKeywordText}
          autoCapitalize="none"
        />
      )}
      {hasValidKeywords && <MutePreview rule={rule} />}
      <Banner
        icon="alert-outline"
        accent="orange"
        message={t`You could miss its other alerts, such as health or security warnings.`}
      />
      <AppText variant="detail" color="secondaryText">
        {t`Calls, alarms and ongoing notifications stay in the shade. The rest may still make a sound: turn it off with Sound settings in a notification's menu.`}
      </AppText>
    </AppDialog>
  );
}
