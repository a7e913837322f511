export function AppsScreen() {
  return null;
}
