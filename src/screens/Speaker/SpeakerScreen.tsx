export function SpeakerScreen() {
  return null;
}
