export function AppDetailScreen() {
  return null;
}
