export type SensorPort = object;
