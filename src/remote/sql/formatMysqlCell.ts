import type { Buffer } from 'buffer';
import type { FieldPacket } from 'mysql2';
import { MAX_CELL_LENGTH, type Cell } from '../../platform/remote/database';

const BINARY_CHARACTER_SET = 63;
/**
 * VARCHAR, BIT, VECTOR, the four BLOBs, VAR_STRING, STRING and GEOMETRY. Numbers, dates and JSON
 * also report the binary character set, but arrive as text.
 */
const BYTE_COLUMN_TYPES = [15, 16, 242, 249, 250, 251, 252, 253, 254, 255];

/** Binary values are shown in hexadecimal, as the `mysql` client shows them. */
export function formatMysqlCell(
  value: Buffer | null | undefined,
  { characterSet, columnType = 0 }: FieldPacket,
): Cell {
  if (!value) {
    return null;
  }
  return characterSet === BINARY_CHARACTER_SET &&
    BYTE_COLUMN_TYPES.includes(columnType)
    ? `0x${value.toString('hex', 0, MAX_CELL_LENGTH).toUpperCase()}`
    : value.toString();
}
