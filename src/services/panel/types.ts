export interface Usage {
  usedBytes: number;
  totalBytes: number;
  /** From 0 to 1. For a disk, space that is reserved for root counts as unavailable, as in `df`. */
  usedFraction: number;
}

export interface DiskUsage extends Usage {
  mountPoint: string;
}

export interface ProcessUsage {
  pid: number;
  username: string | null;
  command: string;
  cpuPercent: number | null;
  memoryBytes: number | null;
}

/** `null` and an empty list mean that the server does not report the value. */
export interface ServerSnapshot {
  uptimeSeconds: number | null;
  /** Over 1, 5 and 15 minutes. */
  loadAverages: number[];
  cpuCount: number | null;
  memory: Usage | null;
  swap: Usage | null;
  disks: DiskUsage[];
  processes: ProcessUsage[];
}
