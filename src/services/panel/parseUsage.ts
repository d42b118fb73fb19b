import type { DiskUsage, Usage } from './types';

const DF_ROW = /^(.+?)\s+(\d+)\s+(\d+)\s+(-?\d+)\s+\d+%\s+(\/.*)$/;
const VIRTUAL_FILE_SYSTEM = /^(tmpfs|devtmpfs|devfs|udev|shm|overlay|none)$/;
/** Kernel interfaces, read-only images that are always full, and macOS's helper volumes. */
const SYSTEM_MOUNT_POINT =
  /^\/(dev|proc|sys|snap|rom|System\/Volumes\/(?!Data$).*)(\/|$)/;

/** The number after `name:` at the start of a line, or NaN. */
function readField(text: string, name: string): number {
  return Number(new RegExp(`^${name}:\\s+(\\d+)`, 'm').exec(text)?.[1]);
}

function toUsage(usedBytes: number, totalBytes: number): Usage | null {
  return usedBytes >= 0 && totalBytes > 0
    ? { usedBytes, totalBytes, usedFraction: usedBytes / totalBytes }
    : null;
}

function parseLinuxMemory(text: string): Usage | null {
  const readBytes = (name: string) => readField(text, name) * 1024;
  // Kernels before 3.14 have no MemAvailable.
  const availableBytes = text.includes('MemAvailable:')
    ? readBytes('MemAvailable')
    : readBytes('MemFree') + readBytes('Buffers') + readBytes('Cached');
  const totalBytes = readBytes('MemTotal');
  return toUsage(totalBytes - availableBytes, totalBytes);
}

/** Counts what Activity Monitor does: app memory, wired memory and compressed memory. */
function parseMacMemory(text: string): Usage | null {
  const pageSize = Number(/page size of (\d+)/.exec(text)?.[1]);
  const usedPageCount =
    readField(text, 'Anonymous pages') -
    readField(text, 'Pages purgeable') +
    readField(text, 'Pages wired down') +
    readField(text, 'Pages occupied by compressor');
  return toUsage(usedPageCount * pageSize, readField(text, 'hw.memsize'));
}

/** Reads /proc/meminfo, or the output of `sysctl hw.memsize` and `vm_stat`. */
export function parseMemory(text: string): Usage | null {
  return parseLinuxMemory(text) ?? parseMacMemory(text);
}

export function parseSwap(meminfo: string): Usage | null {
  const totalBytes = readField(meminfo, 'SwapTotal') * 1024;
  const freeBytes = readField(meminfo, 'SwapFree') * 1024;
  return toUsage(totalBytes - freeBytes, totalBytes);
}

/** Reads the output of `df -Pk`. A device with several mount points is listed under the shortest. */
export function parseDisks(text: string): DiskUsage[] {
  const disksByDevice = new Map<string, DiskUsage>();
  for (const line of text.split('\n')) {
    const [, device = '', total, used, available, mountPoint = ''] =
      DF_ROW.exec(line) ?? [];
    const usableBlockCount = Number(used) + Number(available);
    const isHidden =
      SYSTEM_MOUNT_POINT.test(mountPoint) ||
      (VIRTUAL_FILE_SYSTEM.test(device) && mountPoint !== '/');
    const knownLength =
      disksByDevice.get(device)?.mountPoint.length ?? Infinity;
    if (usableBlockCount > 0 && !isHidden && mountPoint.length < knownLength) {
      disksByDevice.set(device, {
        mountPoint,
        usedBytes: Number(used) * 1024,
        totalBytes: Number(total) * 1024,
        usedFraction: Number(used) / usableBlockCount,
      });
    }
  }
  return [...disksByDevice.values()];
}
