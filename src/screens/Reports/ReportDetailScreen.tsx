import { t } from '@lingui/core/macro';
import { format } from 'date-fns/format';
import { useRef, useState } from 'react';
import { ScrollView, type View } from 'react-native';

import { ReportDocument } from './ReportDocument';
import { AppDialog } from '../../components/AppDialog';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useCurrentTestSession } from '../../hooks/useCurrentTestSession';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showError } from '../../store/messageSlice';
import { deleteTestSession, selectTestSession } from '../../store/testSessionsSlice';
import { formatDateTime } from '../../utils/formatDate';

export function ReportDetailScreen({ navigation, route }: ScreenProps<'ReportDetail'>) {
  const { sessionId } = route.params;
  const { sharing, viewCapture } = useServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectTestSession(state, sessionId));
  const isEditable = useCurrentTestSession()?.id === sessionId;
  const { runTask } = useExclusiveTask();
  const documentRef = useRef<View>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // The screen renders once more between the deletion of its session and its removal.
  if (!session) {
    return null;
  }
  const fileName = `sparebyte-report-${format(session.startedAt, 'yyyy-MM-dd-HHmmss')}.png`;
  const startTime = formatDateTime(session.startedAt);

  function shareImage(): void {
    runTask(async () => {
      await sharing.shareFiles([await viewCapture.captureView(documentRef, fileName)]);
    }).catch((error) =>
      dispatch(
        showError(
          'shareReport',
          error,
          t`Couldn't share the report. Check that the phone has free space.`,
        ),
      ),
    );
  }

  function deleteSession(): void {
    navigation.goBack();
    dispatch(deleteTestSession(sessionId));
  }

  return (
    <Screen
      title={t`Test report`}
      headerActions={
        <>
          {isEditable && (
            <IconButton
              icon="replay"
              label={t`Repeat a test`}
              onPress={() => navigation.popTo('PhoneTests')}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            label={t`Delete report`}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      }
      footer={<PillButton label={t`Share as image`} onPress={shareImage} />}
    >
      <ScrollView>
        <ReportDocument ref={documentRef} session={session} />
      </ScrollView>
      {isConfirmingDeletion && (
        <AppDialog
          title={t`Delete this report?`}
          message={t`The results from ${startTime} will be deleted. This can't be undone.`}
          actions={[{ label: t`Delete`, variant: 'danger', onPress: deleteSession }]}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
