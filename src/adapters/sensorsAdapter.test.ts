import { Accelerometer } from 'expo-sensors';

import { createSensorsAdapter } from './sensorsAdapter';
import { hardwareModule } from '../../modules/sparebyte/src/HardwareModule';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('../../modules/sparebyte/src/HardwareModule', () => ({
  hardwareModule: {
    addListener: () => ({ remove: jest.fn() }),
    startProximityUpdates: jest.fn(),
    stopProximityUpdates: jest.fn(),
  },
}));

const adapter = createSensorsAdapter();

describe('sensorsAdapter', () => {
  it('removes the accelerometer subscription on unsubscribe', () => {
    const remove = jest.fn();
    Accelerometer.addListener.mockReturnValue({ remove });
    const unsubscribe = adapter.addAccelerometerListener(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });

  it('stops the proximity sensor on unsubscribe', () => {
    hardwareModule.startProximityUpdates.mockReturnValue(true);
    const unsubscribe = adapter.addProximityListener(jest.fn());

    unsubscribe();

    expect(hardwareModule.stopProximityUpdates).toHaveBeenCalled();
  });

  it('throws if the system refuses the proximity sensor', () => {
    hardwareModule.startProximityUpdates.mockReturnValue(false);

    expect(() => adapter.addProximityListener(jest.fn())).toThrow('refused');
  });
});
