import { parseList, type FileInfo } from 'basic-ftp';
import type { FileStat, FileType } from '../../platform/remote/fileSystem';
import { isEntryName } from '../../utils/remotePath';

export interface ListedEntry extends FileStat {
  name: string;
  /** `null` unless the listing is in the format of `ls -l`. */
  mode: number | null;
  owner: string;
  group: string;
  hardLinkCount: number | null;
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
/** Covers the server's time zone, which a listing does not give. */
const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60 * 1000;

/** Reads "Jan 8 17:05" or "Jan 8 2024" as UTC. A date without a year is in the last twelve months. */
function parseUnixDate(text: string, now: number): number | null {
  const match = /^(\w{3}) +(\d{1,2}) (?:(\d{4})|(\d{1,2}):(\d\d))$/.exec(text);
  const [, monthName = '', day, year, hour = 0, minute = 0] = match ?? [];
  const month = MONTH_NAMES.indexOf(monthName);
  if (month === -1) {
    return null;
  }
  const getTime = (fullYear: number) =>
    Date.UTC(fullYear, month, Number(day), Number(hour), Number(minute));
  if (year) {
    return getTime(Number(year));
  }
  const latestTime = now + MAX_CLOCK_OFFSET_MS;
  const latestYear = new Date(latestTime).getUTCFullYear();
  return getTime(
    getTime(latestYear) <= latestTime ? latestYear : latestYear - 1,
  );
}

/** Reads IIS's "01-08-24 05:03PM" as UTC. */
function parseDosDate(text: string): number | null {
  const match = /^(\d\d)-(\d\d)-(\d{2,4}) +(\d+):(\d\d) ?([AP]M)?$/.exec(text);
  if (!match) {
    return null;
  }
  const [, month, day, year = '', hour, minute, meridiem] = match;
  const hourOfDay = meridiem
    ? (Number(hour) % 12) + (meridiem === 'PM' ? 12 : 0)
    : Number(hour);
  const fullYear = Number(year.padStart(4, '20'));
  return Date.UTC(
    fullYear,
    Number(month) - 1,
    Number(day),
    hourOfDay,
    Number(minute),
  );
}

/** basic-ftp's own `permissions` omit the setuid, setgid and sticky bits. */
function parseMode(line: string): number | null {
  const symbols = /^.((?:[r-][w-][xsStT-]){3})/.exec(line)?.[1];
  if (!symbols) {
    return null;
  }
  return [...symbols].reduce((mode, symbol, index) => {
    const permissionBit = /[rwxst]/.test(symbol) ? 0o400 >> index : 0;
    const specialBit = /[st]/i.test(symbol)
      ? 0o4000 >> Math.floor(index / 3)
      : 0;
    return mode | permissionBit | specialBit;
  }, 0);
}

function toFileType(info: FileInfo): FileType {
  if (info.isSymbolicLink) {
    return 'symlink';
  }
  if (info.isDirectory) {
    return 'directory';
  }
  return info.isFile ? 'file' : 'other';
}

/** Parses the reply to MLSD or LIST. */
export function parseListing(listing: string, now = Date.now()): ListedEntry[] {
  return listing.split(/\r?\n/).flatMap(line =>
    parseLine(line)
      .filter(info => isEntryName(info.name))
      .map(info => ({
        name: info.name,
        type: toFileType(info),
        size: info.size,
        modifiedAt:
          info.modifiedAt?.getTime() ||
          (parseUnixDate(info.rawModifiedAt, now) ??
            parseDosDate(info.rawModifiedAt)),
        mode: parseMode(line),
        owner: info.user ?? '',
        group: info.group ?? '',
        hardLinkCount: info.hardLinkCount || null,
      })),
  );
}

/** A line in no known format, such as the rest of a name with a line break, is skipped. */
function parseLine(line: string): FileInfo[] {
  try {
    return parseList(line);
  } catch {
    return [];
  }
}
