import { createFakeEvent } from './fakeEvent';
import type { Acceleration, ProximityReading } from '../../src/ports/sensors';

/** The sensors are silent until a test emits a reading. */
export function createFakeSensors() {
  const accelerometerEvent = createFakeEvent<Acceleration>();
  const proximityEvent = createFakeEvent<ProximityReading>();
  return {
    accelerometerEvent,
    proximityEvent,
    addAccelerometerListener: accelerometerEvent.addListener,
    addProximityListener: proximityEvent.addListener,
  };
}
