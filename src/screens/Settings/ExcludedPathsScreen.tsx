export function ExcludedPathsScreen() {
  return null;
}
