export function PhoneTestsScreen() {
  return null;
}
