const PROC_UPTIME = /^(\d+\.\d+) \d+\.\d+$/m;
const PROC_LOAD_AVERAGES = /^([\d.]+) ([\d.]+) ([\d.]+) \d+\/\d+/m;
const UPTIME_DURATION = /\bup\s(.*)load average/;
const UPTIME_LOAD_AVERAGES = /load averages?: ([\d.]+),? ([\d.]+),? ([\d.]+)/;

/** `uptime` prints forms such as "3 days,  4:05", "1 day, 12 min", "2 hrs" and "40 secs". */
const DURATION_UNITS: [pattern: RegExp, seconds: number][] = [
  [/(\d+) day/, 86_400],
  [/(\d+)(?::| hr)/, 3_600],
  [/:(\d+)/, 60],
  [/(\d+) min/, 60],
  [/(\d+) sec/, 1],
];

/** Reads /proc/uptime or the output of `uptime`. */
export function parseUptime(text: string): number | null {
  const seconds = PROC_UPTIME.exec(text)?.[1];
  if (seconds) {
    return Math.floor(Number(seconds));
  }
  const duration = UPTIME_DURATION.exec(text)?.[1] ?? '';
  const parts = DURATION_UNITS.flatMap(([pattern, unitSeconds]) => {
    const count = pattern.exec(duration)?.[1];
    return count ? [Number(count) * unitSeconds] : [];
  });
  return parts.length > 0 ? parts.reduce((sum, part) => sum + part) : null;
}

/** Reads /proc/loadavg or the output of `uptime`. */
export function parseLoadAverages(text: string): number[] {
  const match =
    PROC_LOAD_AVERAGES.exec(text) ?? UPTIME_LOAD_AVERAGES.exec(text);
  return match?.slice(1).map(Number) ?? [];
}
