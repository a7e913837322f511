export function CleanupHistoryScreen() {
  return null;
}
