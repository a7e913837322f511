import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { RecordRow } from './RecordRow';
import { version } from '../../../package.json';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { VirtualList } from '../../components/VirtualList';
import { useServices } from '../../context/ServicesContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { type DiagnosticsEntry, listDiagnostics } from '../../store/diagnosticsLog';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';
import { formatDateTime } from '../../utils/formatDate';

function describeEntry({ code, count, firstAtMs, lastAtMs }: DiagnosticsEntry): string {
  const firstTime = formatDateTime(firstAtMs);
  const lastTime = formatDateTime(lastAtMs);
  const countText = plural(count, { one: '# time', other: '# times' });
  const timeLines = count === 1 ? [lastTime] : [t`Last: ${lastTime}`, t`First: ${firstTime}`];
  return [`${code} · ${countText}`, ...timeLines].join('\n');
}

function formatLogText(entries: DiagnosticsEntry[]): string {
  const lines = entries.map(({ operation, code, count, firstAtMs, lastAtMs }) => {
    const firstAt = new Date(firstAtMs).toISOString();
    const lastAt = new Date(lastAtMs).toISOString();
    return [lastAt, operation, code, `count=${count}`, `first=${firstAt}`].join(' ');
  });
  return [`Sparebyte ${version}`, ...lines].join('\n');
}

export function DiagnosticsScreen() {
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();
  const loadEntries = useCallback(() => dispatch(listDiagnostics()), [dispatch]);
  const { value: entries } = useAsyncResult('listDiagnostics', loadEntries);

  function shareText(text: string): void {
    runTask(() => sharing.shareText(text)).catch((error) =>
      dispatch(showError('shareDiagnostics', error, t`Couldn't share the log. Try again.`)),
    );
  }

  if (!entries) {
    return (
      <Screen title={t`Error log`}>
        <LoadingState label={t`Loading the log…`} />
      </Screen>
    );
  }
  if (entries.length === 0) {
    return (
      <Screen title={t`Error log`}>
        <ScrollContent>
          <EmptyState
            icon="check-circle-outline"
            accent="green"
            title={t`No errors`}
            description={t`If something goes wrong, it is listed here for you to share when you ask for help.`}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t`Error log`}
      footer={<PillButton label={t`Share log`} onPress={() => shareText(formatLogText(entries))} />}
    >
      <VirtualList
        data={entries}
        keyExtractor={({ operation, code }) => `${operation} ${code}`}
        renderItem={({ item }) => (
          <RecordRow title={item.operation} description={describeEntry(item)} />
        )}
        ListHeaderComponent={
          <Banner
            icon="shield-check-outline"
            message={t`Share this log when you ask for help. It never holds file names or notification text.`}
          />
        }
      />
    </Screen>
  );
}
