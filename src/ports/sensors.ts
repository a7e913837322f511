import type { Unsubscribe } from './lifecycle';

/** In multiples of standard gravity. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

/** Most sensors report only two distances: 0 and `maxRangeCm`. */
export interface ProximityReading {
  distanceCm: number;
  maxRangeCm: number;
}

/** A sensor is powered only while it has its one listener. */
export interface SensorPort {
  addAccelerometerListener(listener: (acceleration: Acceleration) => void): Unsubscribe;
  addProximityListener(listener: (reading: ProximityReading) => void): Unsubscribe;
}
