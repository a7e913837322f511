import { getBundleId } from 'react-native-device-info';

import { activitiesModule, RESULT_CANCELED } from '../../modules/sparebyte/src/ActivitiesModule';
import { reportError } from '../utils/errors';

export const ACTION_APP_INFO = 'android.settings.APPLICATION_DETAILS_SETTINGS';

interface IntentOptions {
  /** The package that the action applies to. */
  packageName?: string;
  extras?: Record<string, boolean>;
}

let lastRequestCode = 0;

/**
 * Calls `startActivity`, and resolves to that activity's result code when the app's own activity
 * next resumes. Android delivers a result before the resume, so a result that has not arrived by
 * then is lost, and counts as `RESULT_CANCELED`.
 */
export async function waitForActivityResult(
  startActivity: (requestCode: number) => Promise<void>,
): Promise<number> {
  lastRequestCode += 1;
  const requestCode = lastRequestCode;
  let resultCode = RESULT_CANCELED;
  const subscriptions = [
    activitiesModule.addListener('onActivityResult', (result) => {
      if (result.requestCode === requestCode) {
        resultCode = result.resultCode;
      }
    }),
  ];
  try {
    await new Promise<void>((resolve, reject) => {
      subscriptions.push(activitiesModule.addListener('onResume', resolve));
      startActivity(requestCode).catch(reject);
    });
    return resultCode;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** Starts the activity that handles `action`, and resolves to its result code. */
export function runActivity(
  action: string,
  { packageName, extras = {} }: IntentOptions = {},
): Promise<number> {
  const uri = packageName ? `package:${packageName}` : null;
  return waitForActivityResult((requestCode) =>
    activitiesModule.startActivity(requestCode, action, uri, extras),
  );
}

export async function openOwnSettingsPage(action: string): Promise<void> {
  await runActivity(action, { packageName: getBundleId() });
}

/** Some phones have no special-access page for a single app, only the list of all apps. */
export async function openSpecialAccessPage(appAction: string, listAction: string): Promise<void> {
  await openOwnSettingsPage(appAction).catch((error) => {
    reportError('openOwnAccessPage', error);
    return runActivity(listAction);
  });
}
