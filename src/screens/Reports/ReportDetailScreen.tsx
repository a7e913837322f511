import { format } from 'date-fns/format';
import { useCallback, useRef, useState } from 'react';
import { ScrollView, type View } from 'react-native';

import { ReportDocument } from './ReportDocument';
import { AppDialog } from '../../components/AppDialog';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showError } from '../../store/messageSlice';
import { deleteTestSession } from '../../store/testSessionsSlice';
import { formatDateTime } from '../../utils/formatDate';

export function ReportDetailScreen({ navigation, route }: ScreenProps<'ReportDetail'>) {
  const { sessionId } = route.params;
  const { deviceInfo, sharing, viewCapture } = useServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) =>
    state.testSessions.sessions.find(({ id }) => id === sessionId),
  );
  const loadDevice = useCallback(() => deviceInfo.getDeviceDetails(), [deviceInfo]);
  const device = useAsyncResult('getDeviceDetails', loadDevice);
  const { runTask } = useExclusiveTask();
  const documentRef = useRef<View>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // The screen renders once more between the deletion of its session and its removal.
  if (!session) {
    return null;
  }
  const fileName = `sparebyte-report-${format(session.startedAt, 'yyyy-MM-dd-HHmmss')}.png`;

  function shareImage(): void {
    runTask(async () => {
      await sharing.shareFiles([await viewCapture.captureView(documentRef, fileName)]);
    }).catch((error) =>
      dispatch(
        showError(
          'shareReport',
          error,
          "Couldn't share the report. Check that the phone has free space.",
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
      title="Test report"
      headerActions={
        <IconButton
          icon="trash-can-outline"
          label="Delete report"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      footer={
        <PillButton
          label="Share as image"
          disabled={device.status === 'loading'}
          onPress={shareImage}
        />
      }
    >
      <ScrollView>
        <ReportDocument ref={documentRef} session={session} device={device.value} />
      </ScrollView>
      {isConfirmingDeletion && (
        <AppDialog
          title="Delete this report?"
          message={`The results from ${formatDateTime(session.startedAt)} will be deleted. This can't be undone.`}
          actions={[{ label: 'Delete', variant: 'danger', onPress: deleteSession }]}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
