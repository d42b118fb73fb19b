import type { TerminalSize } from '../../platform/remote/ssh';

export const DEFAULT_SIZE: TerminalSize = { columns: 80, rows: 24 };

export function isSameSize(a: TerminalSize, b: TerminalSize): boolean {
  return a.columns === b.columns && a.rows === b.rows;
}
