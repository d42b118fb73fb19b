import { Buffer } from 'buffer';
import type { SFTPWrapper } from 'ssh2';
import { openExtraReaders, openReader, type FileHandle } from './fileHandles';
import { REQUEST_BYTES, RequestWindow } from './RequestWindow';
import { sendRequest } from './sendRequest';

/** Opening a channel takes six round trips, by which time a smaller file has mostly arrived. */
const MAX_SINGLE_CHANNEL_BYTES = 10 * 1024 * 1024;

interface DownloadRequest {
  path: string;
  expectedSize: number;
  onChunk(chunk: Uint8Array): Promise<void>;
  openChannel(): Promise<SFTPWrapper>;
}

/** Returns fewer than `length` bytes only at the end of the file. */
async function readRange(
  { sftp, path, handle }: FileHandle,
  offset: number,
  length: number,
): Promise<{ data: Buffer; isLast: boolean }> {
  const buffer = Buffer.alloc(length);
  let filled = 0;
  while (filled < length) {
    const byteCount = await sendRequest<number>(path, callback =>
      sftp.read(
        handle,
        buffer,
        filled,
        length - filled,
        offset + filled,
        callback,
      ),
    );
    if (byteCount === 0) {
      return { data: buffer.subarray(0, filled), isLast: true };
    }
    filled += byteCount;
  }
  return { data: buffer, isLast: false };
}

export async function downloadFile(
  sftp: SFTPWrapper,
  { path, expectedSize, onChunk, openChannel }: DownloadRequest,
): Promise<void> {
  const file = await openReader(sftp, path);
  const readers = [file];
  const closeExtraReaders =
    expectedSize > MAX_SINGLE_CHANNEL_BYTES
      ? openExtraReaders(file, openChannel, reader => readers.push(reader))
      : undefined;
  const reads = new RequestWindow<{ data: Buffer; isLast: boolean }>();
  const parts: Buffer[] = [];
  let offset = 0;
  let isComplete = false;

  /** One read starts exactly at `expectedSize`, to find the end in the same round trip. */
  function requestNextRange(): void {
    const length =
      offset < expectedSize
        ? Math.min(REQUEST_BYTES, expectedSize - offset)
        : REQUEST_BYTES;
    const readerIndex = Math.floor(offset / REQUEST_BYTES) % readers.length;
    reads.addRequest(readRange(readers[readerIndex] ?? file, offset, length));
    offset += length;
  }

  try {
    while (!isComplete) {
      while (reads.isEmpty || (reads.hasCapacity && offset <= expectedSize)) {
        requestNextRange();
      }
      const { data, isLast } = await reads.takeResult();
      parts.push(data);
      isComplete = isLast;
      // Each chunk costs a write on the device, so chunks grow with the speed of the link.
      if (isComplete || parts.length >= reads.size / 4) {
        await onChunk(Buffer.concat(parts.splice(0)));
      }
    }
  } finally {
    sftp.close(file.handle, () => {});
    closeExtraReaders?.();
  }
}
