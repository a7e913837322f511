import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { describeDeletion } from './describeDeletion';
import type { Notice } from '../store/messageSlice';
import type { PersistenceFault } from '../store/persistence/persistenceFaultsSlice';
import type { CollectionName } from '../store/persistence/storedFormats';

const FAULT_MESSAGES: Record<PersistenceFault, Record<CollectionName, MessageDescriptor>> = {
  unreadable: {
    settings: msg`Couldn't load your settings. Nothing was erased, but changes aren't saved until you reopen Sparebyte.`,
    cleanupLog: msg`Couldn't load your cleanup history. Nothing was erased, but changes aren't saved until you reopen Sparebyte.`,
    testSessions: msg`Couldn't load your test reports. Nothing was erased, but changes aren't saved until you reopen Sparebyte.`,
    mutedApps: msg`Couldn't load your muted apps. Nothing was erased, but changes aren't saved until you reopen Sparebyte.`,
    notificationHistory: msg`Couldn't load your notification history. Nothing was erased, but changes aren't saved until you reopen Sparebyte.`,
  },
  newerVersion: {
    settings: msg`A newer Sparebyte saved your settings. Nothing was erased, but changes aren't saved until you update.`,
    cleanupLog: msg`A newer Sparebyte saved your cleanup history. Nothing was erased, but changes aren't saved until you update.`,
    testSessions: msg`A newer Sparebyte saved your test reports. Nothing was erased, but changes aren't saved until you update.`,
    mutedApps: msg`A newer Sparebyte saved your muted apps. Nothing was erased, but changes aren't saved until you update.`,
    notificationHistory: msg`A newer Sparebyte saved your notification history. Nothing was erased, but changes aren't saved until you update.`,
  },
  corrupt: {
    settings: msg`Sparebyte found damage in your settings and kept what it could read.`,
    cleanupLog: msg`Sparebyte found damage in your cleanup history and kept what it could read.`,
    testSessions: msg`Sparebyte found damage in your test reports and kept what it could read.`,
    mutedApps: msg`Sparebyte found damage in your muted apps and kept what it could read.`,
    notificationHistory: msg`Sparebyte found damage in your notification history and kept what it could read.`,
  },
  unsaved: {
    settings: msg`Couldn't save your settings. Free up some space and Sparebyte will try again.`,
    cleanupLog: msg`Couldn't save your cleanup history. Free up some space and Sparebyte will try again.`,
    testSessions: msg`Couldn't save your test reports. Free up some space and Sparebyte will try again.`,
    mutedApps: msg`Couldn't save your muted apps. Free up some space and Sparebyte will try again.`,
    notificationHistory: msg`Couldn't save your notification history. Free up some space and Sparebyte will try again.`,
  },
};

export function describeNotice(notice: Notice): string {
  switch (notice.code) {
    case 'pathExcluded':
      return t`It won't be suggested again. You can change this in Settings.`;
    case 'mutedAppsUnsaved':
      return t`Couldn't update your muted apps. Free up some space and try again.`;
    case 'accessPageUnavailable':
      return t`Open Android Settings, then Apps, Sparebyte, Permissions.`;
    case 'deletionFinished':
      return describeDeletion(notice.result);
    case 'persistenceFault':
      return t(FAULT_MESSAGES[notice.fault][notice.collectionName]);
  }
}
