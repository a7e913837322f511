import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useServices } from '../../context/ServicesContext';
import { previewMuteRule } from '../../domain/notifications/muteRules';
import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { MuteRule } from '../../ports/notifications';
import { useAppSelector } from '../../store/hooks';

const EXAMPLE_COUNT = 2;

interface OutcomeProps {
  heading: string;
  color: 'success' | 'warning';
  records: NotificationRecord[];
}

/** Returns the first distinct texts of `records`. */
function listExamples(records: NotificationRecord[]): string[] {
  const examples = new Set<string>();
  for (const { title, text } of records) {
    examples.add([title, text].filter(Boolean).join(' · '));
    if (examples.size === EXAMPLE_COUNT) {
      break;
    }
  }
  return [...examples];
}

function Outcome({ heading, color, records }: OutcomeProps) {
  return (
    <View accessible>
      <AppText variant="label" color={color}>
        {heading}
      </AppText>
      {listExamples(records).map((example) => (
        <AppText key={example} variant="detail" color="secondaryText" numberOfLines={1}>
          {example}
        </AppText>
      ))}
    </View>
  );
}

function Note({ text }: { text: string }) {
  return (
    <AppText variant="detail" color="secondaryText">
      {text}
    </AppText>
  );
}

/** What `rule`, which must be memoized, would do with its app's notifications in the history. */
export function MutePreview({ rule }: { rule: MuteRule }) {
  const { notifications } = useServices();
  const records = useAppSelector((state) => state.notificationHistory.records);
  const { status, value: preview } = useAsyncResult(
    'previewMuteRule',
    useCallback(
      (signal: AbortSignal) => previewMuteRule(notifications, rule, records ?? [], signal),
      [notifications, rule, records],
    ),
  );

  if (!preview) {
    return (
      <Note
        text={status === 'failed' ? t`Couldn't try these words on History.` : t`Loading history…`}
      />
    );
  }
  const allowedCount = preview.allowedRecords.length;
  const mutedCount = preview.mutedRecords.length;
  if (allowedCount + mutedCount === 0) {
    return <Note text={t`History has nothing from this app to try these words on.`} />;
  }
  return (
    <>
      <Outcome
        heading={plural(allowedCount, {
          one: '# in History would come through',
          other: '# in History would come through',
        })}
        color="success"
        records={preview.allowedRecords}
      />
      <Outcome
        heading={plural(mutedCount, {
          one: '# in History would be muted',
          other: '# in History would be muted',
        })}
        color="warning"
        records={preview.mutedRecords}
      />
    </>
  );
}
