export function DeviceInfoScreen() {
  return null;
}
