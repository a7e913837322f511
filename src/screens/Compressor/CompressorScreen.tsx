export function CompressorScreen() {
  return null;
}
