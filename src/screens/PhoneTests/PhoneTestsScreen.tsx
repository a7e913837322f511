import { plural, t } from '@lingui/core/macro';
import { nanoid } from '@reduxjs/toolkit';

import { ChecklistRow } from './ChecklistRow';
import { useUnsupportedTestIds } from './useUnsupportedTestIds';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PillButton, type PillButtonProps } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TestStatusCounts } from '../../components/TestStatus';
import { TEST_IDS, type TestId } from '../../domain/phoneTests/testCatalog';
import {
  findResult,
  listRemainingTestIds,
  type TestStatus,
} from '../../domain/phoneTests/testSession';
import { useCurrentTestSession } from '../../hooks/useCurrentTestSession';
import { describeSessionProgress } from '../../i18n/phoneTestText';
import type { ScreenProps } from '../../routes';

export function PhoneTestsScreen({ navigation }: ScreenProps<'PhoneTests'>) {
  const session = useCurrentTestSession();
  const unsupportedTestIds = useUnsupportedTestIds();
  const remainingTestIds = session ? listRemainingTestIds(session) : [];
  const remainingCount = remainingTestIds.length;
  const testCount = TEST_IDS.length;

  function getStatus(testId: TestId): TestStatus | undefined {
    const recordedStatus = session && findResult(session, testId)?.status;
    return recordedStatus ?? (unsupportedTestIds?.includes(testId) ? 'unsupported' : undefined);
  }

  function runTests(testIds: TestId[]): void {
    navigation.navigate('TestRunner', { sessionId: session?.id ?? nanoid(), testIds });
  }

  const runAll: PillButtonProps = {
    label: t`Run all`,
    detail: session && t`new report`,
    onPress: () =>
      navigation.navigate('TestRunner', { sessionId: nanoid(), testIds: [...TEST_IDS] }),
  };
  const resume: PillButtonProps = {
    label: t`Resume`,
    detail: plural(remainingCount, { one: '# left', other: '# left' }),
    onPress: () => runTests(remainingTestIds),
  };

  return (
    <Screen
      title={t`Phone tests`}
      subtitle={session ? describeSessionProgress(session) : t`Run all ${testCount}, or tap one`}
      headerActions={
        session && (
          <IconButton
            icon="clipboard-text-outline"
            label={t`View report`}
            onPress={() => navigation.navigate('ReportDetail', { sessionId: session.id })}
          />
        )
      }
      footer={<PillButton {...(remainingCount > 0 ? resume : runAll)} />}
    >
      <ScrollContent>
        {session && <TestStatusCounts session={session} />}
        {remainingCount > 0 && <PillButton {...runAll} variant="secondary" />}
        {session && remainingCount === 0 && (
          <Banner message={t`Tap a test to repeat it and correct this report.`} />
        )}
        <Card>
          {TEST_IDS.map((testId) => (
            <ChecklistRow
              key={testId}
              testId={testId}
              status={getStatus(testId)}
              onPress={() => runTests([testId])}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
