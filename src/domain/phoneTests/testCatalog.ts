/** In the order of "Run all". The keys are stored in reports, so they never change. */
export const TEST_TITLES = {
  display: 'Display colors',
  multiTouch: 'Multi-touch',
  speaker: 'Speaker',
  earpiece: 'Earpiece',
  microphone: 'Microphone',
  vibration: 'Vibration',
  flashlight: 'Flashlight',
  frontCamera: 'Front camera',
  backCamera: 'Back camera',
  proximity: 'Proximity',
  accelerometer: 'Accelerometer',
  buttons: 'Buttons',
  battery: 'Battery',
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
  gps: 'GPS fix',
  charging: 'Charging',
};

export type TestId = keyof typeof TEST_TITLES;

export const TEST_IDS = Object.keys(TEST_TITLES) as TestId[];
