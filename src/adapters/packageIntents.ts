import { type ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getBundleId } from 'react-native-device-info';

export function toPackageUri(packageName: string): string {
  return `package:${packageName}`;
}

export async function openOwnSettingsPage(action: ActivityAction): Promise<void> {
  await startActivityAsync(action, { data: toPackageUri(getBundleId()) });
}
