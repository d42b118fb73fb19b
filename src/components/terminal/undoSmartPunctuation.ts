/** iOS replaces typed quotes and `--`. Its only keyboard that does not is limited to Latin scripts. */
export function undoSmartPunctuation(text: string): string {
  return text
    .replace(/[“”«»]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/—/g, '--');
}
