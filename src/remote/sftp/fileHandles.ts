import type { Buffer } from 'buffer';
import type { SFTPWrapper, Stats } from 'ssh2';
import { sendRequest } from './sendRequest';

/** ssh2 lets a channel receive about 1 MB per round trip, so a large download uses several. */
const EXTRA_CHANNEL_COUNT = 2;

export interface FileHandle {
  sftp: SFTPWrapper;
  path: string;
  handle: Buffer;
}

export async function openReader(
  sftp: SFTPWrapper,
  path: string,
): Promise<FileHandle> {
  const handle = await sendRequest<Buffer>(path, callback =>
    sftp.open(path, 'r', callback),
  );
  return { sftp, path, handle };
}

export function getHandleStats({
  sftp,
  path,
  handle,
}: FileHandle): Promise<Stats> {
  return sendRequest<Stats>(path, callback => sftp.fstat(handle, callback));
}

/** Opens `file` again on new channels, in the background. The returned function closes them. */
export function openExtraReaders(
  file: FileHandle,
  openChannel: () => Promise<SFTPWrapper>,
  onReader: (reader: FileHandle) => void,
): () => void {
  async function addReader(sftp: SFTPWrapper): Promise<void> {
    const reader = await openReader(sftp, file.path);
    const [expected, actual] = await Promise.all([
      getHandleStats(file),
      getHandleStats(reader),
    ]);
    // The path may name another file by now.
    if (actual.size === expected.size && actual.mtime === expected.mtime) {
      onReader(reader);
    }
  }

  const channels = Array.from({ length: EXTRA_CHANNEL_COUNT }, openChannel);
  // A refused channel only makes the download slower.
  const runOnChannels = (action: (sftp: SFTPWrapper) => unknown) =>
    channels.forEach(channel => channel.then(action).catch(() => {}));
  runOnChannels(addReader);
  return () => runOnChannels(sftp => sftp.end());
}
