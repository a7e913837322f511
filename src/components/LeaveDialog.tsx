import { t } from '@lingui/core/macro';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AppDialog } from './AppDialog';
import type { PillButtonProps } from './PillButton';

interface Props {
  isEnabled?: boolean;
  title: string;
  message: string;
  leaveAction: Pick<PillButtonProps, 'label' | 'variant'>;
}

/** While `isEnabled`, asks before a navigation action removes the screen that renders it. */
export function LeaveDialog({ isEnabled = true, title, message, leaveAction }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <AppDialog
        title={title}
        message={message}
        cancelLabel={t`Stay`}
        actions={[{ ...leaveAction, onPress: () => navigation.dispatch(blockedAction) }]}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
