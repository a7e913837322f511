import { ChecklistRow } from './ChecklistRow';
import { useUnsupportedTestIds } from './useUnsupportedTestIds';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TestStatusCounts } from '../../components/TestStatus';
import { TEST_IDS, type TestId } from '../../domain/phoneTests/testCatalog';
import {
  describeProgress,
  findResult,
  listRemainingTestIds,
  type TestStatus,
} from '../../domain/phoneTests/testSession';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { closeUnfinishedSession, selectUnfinishedSession } from '../../store/testSessionsSlice';

export function PhoneTestsScreen({ navigation }: ScreenProps<'PhoneTests'>) {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectUnfinishedSession);
  const unsupportedTestIds = useUnsupportedTestIds();
  const remainingTestIds = session ? listRemainingTestIds(session) : TEST_IDS;

  function getStatus(testId: TestId): TestStatus | undefined {
    const recordedStatus = session && findResult(session, testId)?.status;
    return recordedStatus ?? (unsupportedTestIds?.includes(testId) ? 'unsupported' : undefined);
  }

  function runTests(testIds: TestId[]): void {
    navigation.navigate('TestRunner', { testIds });
  }

  function startNewSession(): void {
    dispatch(closeUnfinishedSession());
    runTests(TEST_IDS);
  }

  const footer = session ? (
    <PillButton
      label="Resume"
      detail={`${remainingTestIds.length} left`}
      onPress={() => runTests(remainingTestIds)}
    />
  ) : (
    <PillButton label="Run all" onPress={startNewSession} />
  );

  return (
    <Screen
      title="Phone tests"
      subtitle={session ? describeProgress(session) : `Run all ${TEST_IDS.length}, or tap one`}
      headerActions={
        session && (
          <IconButton
            icon="clipboard-text-outline"
            label="View report"
            onPress={() => navigation.navigate('ReportDetail', { sessionId: session.id })}
          />
        )
      }
      footer={footer}
    >
      <ScrollContent>
        {session && (
          <>
            <TestStatusCounts session={session} />
            {/* Not in the footer, where a double tap on an answer would close the session. */}
            <PillButton
              label="Run all"
              detail="new report"
              variant="secondary"
              onPress={startNewSession}
            />
          </>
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
