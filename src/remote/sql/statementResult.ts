import {
  MAX_CELL_LENGTH,
  MAX_RESULT_ROWS,
  type Cell,
  type StatementResult,
} from '../../platform/remote/database';
import type { Statement } from './splitStatements';

/** The extra row shows whether the result is truncated. */
export const REQUESTED_ROW_COUNT = MAX_RESULT_ROWS + 1;

export function createResult(
  statement: Statement,
  columns: string[] = [],
): StatementResult {
  return {
    command: statement.words[0] ?? '',
    columns,
    rows: [],
    isTruncated: false,
    hasClippedCells: false,
    affectedRowCount: null,
    hadNoTransaction: false,
  };
}

/** Adds `row` to `result`, within the row and cell limits. */
export function appendRow(result: StatementResult, row: Cell[]): void {
  if (result.rows.length >= MAX_RESULT_ROWS) {
    result.isTruncated = true;
    return;
  }
  result.rows.push(
    row.map(cell => {
      if (cell === null || cell.length <= MAX_CELL_LENGTH) {
        return cell;
      }
      result.hasClippedCells = true;
      return `${cell.slice(0, MAX_CELL_LENGTH)}…`;
    }),
  );
}
