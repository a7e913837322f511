export function AllFilesAccessScreen() {
  return null;
}
