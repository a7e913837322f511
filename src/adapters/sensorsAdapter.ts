import { Accelerometer } from 'expo-sensors';

import { hardwareModule } from '../../modules/sparebyte/src/HardwareModule';
import type { SensorPort } from '../ports/sensors';

const ACCELEROMETER_INTERVAL_MS = 100;

export function createSensorsAdapter(): SensorPort {
  return {
    addAccelerometerListener(listener) {
      Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
      const subscription = Accelerometer.addListener(listener);
      return () => subscription.remove();
    },
    addProximityListener(listener) {
      if (!hardwareModule.startProximityUpdates()) {
        throw new Error('The system refused to enable the proximity sensor');
      }
      const subscription = hardwareModule.addListener('onProximityReading', listener);
      return () => {
        subscription.remove();
        hardwareModule.stopProximityUpdates();
      };
    },
  };
}
