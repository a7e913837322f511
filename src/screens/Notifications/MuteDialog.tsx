import { AppDialog } from '../../components/AppDialog';
import { Banner } from '../../components/Banner';
import { useAppDispatch } from '../../store/hooks';
import { type AppIdentity, muteApp } from '../../store/mutedAppsSlice';

export function MuteDialog({ app, onClose }: { app: AppIdentity; onClose: () => void }) {
  const dispatch = useAppDispatch();

  function confirmMute(): void {
    dispatch(muteApp(app));
    onClose();
  }

  return (
    <AppDialog
      title={`Mute ${app.appLabel}?`}
      message="Its notifications go straight to History, even while Sparebyte is closed. They may still make a sound. Calls and alarms still come through."
      actions={[{ label: 'Mute app', onPress: confirmMute }]}
      onCancel={onClose}
    >
      <Banner
        icon="alert-outline"
        accent="orange"
        message="You could miss its other alerts, such as health or security warnings."
      />
    </AppDialog>
  );
}
