/** CSI sequences, OSC strings and two-character escapes. */
const ESCAPE_SEQUENCE_PATTERN =
  /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*(?:\x07|\x1b\\)?|[ -/]*[0-~])/g;

export function stripEscapeSequences(text: string): string {
  return text.replace(ESCAPE_SEQUENCE_PATTERN, '');
}
