import type { PostedNotification } from '../../ports/notifications';
import type { AppIdentity } from '../../store/mutedAppsSlice';
import { appendToGroup } from '../../utils/grouping';

export interface AppGroup extends AppIdentity {
  /** A muted app has a group for what its rule leaves in the shade. */
  isMuted: boolean;
  /** Newest first. */
  notifications: PostedNotification[];
}

/** Empty unless `notification` is a group summary. */
function listChildren(notification: PostedNotification, active: readonly PostedNotification[]) {
  return notification.isGroupSummary && notification.groupKey !== ''
    ? active.filter((other) => !other.isGroupSummary && other.groupKey === notification.groupKey)
    : [];
}

/** Orders the apps by their newest notification, and omits each summary that has children. */
export function groupByApp(
  active: readonly PostedNotification[],
  mutedApps: readonly AppIdentity[],
): AppGroup[] {
  const mutedPackageNames = new Set(mutedApps.map((app) => app.packageName));
  const notificationsByPackageName = new Map<string, PostedNotification[]>();
  active
    .filter((notification) => listChildren(notification, active).length === 0)
    .sort((first, second) => second.postedMs - first.postedMs)
    .forEach((notification) => {
      appendToGroup(notificationsByPackageName, notification.packageName, notification);
    });

  return [...notificationsByPackageName].map(([packageName, notifications]) => ({
    packageName,
    appLabel: notifications[0].appLabel,
    isMuted: mutedPackageNames.has(packageName),
    notifications,
  }));
}

/** Returns the keys of the clearable `targets`, and of each summary that they would leave empty. */
export function getKeysToDismiss(
  targets: readonly PostedNotification[],
  active: readonly PostedNotification[],
): string[] {
  const targetKeys = targets.filter((target) => target.isClearable).map((target) => target.key);
  const emptiedSummaries = active.filter((notification) => {
    const children = listChildren(notification, active);
    return children.length > 0 && children.every((child) => targetKeys.includes(child.key));
  });
  return [...targetKeys, ...emptiedSummaries.map((summary) => summary.key)];
}
