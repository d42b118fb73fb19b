export function ConnectionPromptOverlay() {
  return null;
}
