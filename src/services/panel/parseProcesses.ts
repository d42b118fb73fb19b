import type { ProcessUsage } from './types';

const MAX_PROCESS_COUNT = 10;
/** The program that makes the list is always busy at that moment. */
const LISTING_COMMAND = /^(top -bcn1 |ps -A?o pid,user,)/;

/** Sizes are in KiB unless they have a suffix, as in "1.2g". */
function parseSize(text: string | undefined): number | null {
  const match = /^([\d.]+)([kmgt]?)$/i.exec(text ?? '');
  const exponent = 'kmgt'.indexOf(match?.[2]?.toLowerCase() || 'k') + 1;
  return match && Math.round(Number(match[1]) * 1024 ** exponent);
}

function parseRow(line: string, columns: string[]): ProcessUsage {
  const fields = line.trim().split(/\s+/);
  const getField = (name: string) => fields[columns.indexOf(name)];
  const cpuPercent = Number(getField('%CPU'));
  return {
    pid: Number(getField('PID')),
    username: getField('USER') ?? null,
    command: fields.slice(columns.length - 1).join(' '),
    cpuPercent: Number.isNaN(cpuPercent) ? null : cpuPercent,
    memoryBytes: parseSize(getField('RES') ?? getField('RSS')),
  };
}

/** Reads a table from `top` or `ps` by its header. The command is the last column. */
export function parseProcesses(text: string): ProcessUsage[] {
  const [header = '', ...lines] = text.trim().split('\n');
  const columns = header.trim().split(/\s+/);
  return lines
    .map(line => parseRow(line, columns))
    .filter(({ pid, command }) => pid > 0 && !LISTING_COMMAND.test(command))
    .sort(
      (a, b) =>
        (b.cpuPercent ?? 0) - (a.cpuPercent ?? 0) ||
        (b.memoryBytes ?? 0) - (a.memoryBytes ?? 0),
    )
    .slice(0, MAX_PROCESS_COUNT);
}
