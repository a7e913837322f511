import { activitiesModule, RESULT_CANCELED } from '../../modules/sparebyte/src/ActivitiesModule';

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
