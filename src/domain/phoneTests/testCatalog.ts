/** In the order of "Run all". Reports store these ids, so they never change. */
export const TEST_IDS = [
  'display',
  'multiTouch',
  'speaker',
  'earpiece',
  'microphone',
  'vibration',
  'flashlight',
  'frontCamera',
  'backCamera',
  'proximity',
  'accelerometer',
  'buttons',
  'battery',
  'wifi',
  'bluetooth',
  'gps',
  'charging',
] as const;

export type TestId = (typeof TEST_IDS)[number];
