import { Buffer } from 'buffer';
import type { SFTPWrapper, Stats } from 'ssh2';
import type {
  ByteSource,
  FileAttributes,
  UploadResult,
} from '../../platform/remote/fileSystem';
import { hasErrorCode } from '../../utils/errors';
import { hasSameAttributes } from '../hasSameAttributes';
import { RequestWindow } from './RequestWindow';
import { sendRequest } from './sendRequest';
import { toFileAttributes, toFileStat } from './sftpMetadata';

/** The largest read or write that every server must accept. */
const REQUEST_BYTES = 32 * 1024;
/** Each chunk costs the caller a call into the device's file system. */
const DOWNLOAD_CHUNK_BYTES = 8 * REQUEST_BYTES;
const MAX_UPLOAD_CHUNK_BYTES = 32 * REQUEST_BYTES;
const OWNER_ONLY_MODE = 0o600;

interface OpenFile {
  sftp: SFTPWrapper;
  path: string;
  handle: Buffer;
}

/** Returns fewer than `length` bytes only at the end of the file. */
async function readRange(
  { sftp, path, handle }: OpenFile,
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
  path: string,
  expectedSize: number,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const handle = await sendRequest<Buffer>(path, callback =>
    sftp.open(path, 'r', callback),
  );
  const reads = new RequestWindow<{ data: Buffer; isLast: boolean }>();
  const parts: Buffer[] = [];
  let offset = 0;
  let isComplete = false;
  try {
    while (!isComplete) {
      // One read starts exactly at `expectedSize`, to find the end in the same round trip.
      while (reads.isEmpty || (reads.hasCapacity && offset <= expectedSize)) {
        const length =
          offset < expectedSize
            ? Math.min(REQUEST_BYTES, expectedSize - offset)
            : REQUEST_BYTES;
        reads.addRequest(readRange({ sftp, path, handle }, offset, length));
        offset += length;
      }
      const { data, isLast } = await reads.takeResult();
      parts.push(data);
      isComplete = isLast;
      if (isComplete || parts.length * REQUEST_BYTES >= DOWNLOAD_CHUNK_BYTES) {
        await onChunk(Buffer.concat(parts.splice(0)));
      }
    }
  } finally {
    sftp.close(handle, () => {});
  }
}

function writeRange(
  { sftp, path, handle }: OpenFile,
  offset: number,
  data: Uint8Array,
): Promise<void> {
  const buffer = Buffer.from(data.buffer, data.byteOffset, data.length);
  return sendRequest(
    path,
    callback => sftp.write(handle, buffer, 0, buffer.length, offset, callback),
    'remoteWriteFailed',
  );
}

async function writeContent(file: OpenFile, source: ByteSource): Promise<void> {
  const writes = new RequestWindow<void>();
  let offset = 0;
  while (offset < source.size) {
    // Half a window: few reads on a fast link, and frequent chances to cancel on a slow one.
    const chunkLength = Math.ceil(writes.size / 2) * REQUEST_BYTES;
    const chunk = await source.readChunk(
      offset,
      Math.min(chunkLength, MAX_UPLOAD_CHUNK_BYTES, source.size - offset),
    );
    for (let start = 0; start < chunk.length; start += REQUEST_BYTES) {
      while (!writes.hasCapacity) {
        await writes.takeResult();
      }
      writes.addRequest(
        writeRange(
          file,
          offset + start,
          chunk.subarray(start, start + REQUEST_BYTES),
        ),
      );
    }
    offset += chunk.length;
  }
  while (!writes.isEmpty) {
    await writes.takeResult();
  }
}

/** A full disk may show only now. A server that lacks or forbids fsync is no failure. */
async function flushFile({ sftp, path, handle }: OpenFile): Promise<void> {
  try {
    await sendRequest(
      path,
      callback => sftp.ext_openssh_fsync(handle, callback),
      'remoteWriteFailed',
    );
  } catch (error) {
    if (
      !hasErrorCode(error, 'sftpRequestUnsupported', 'remotePermissionDenied')
    ) {
      throw error;
    }
  }
}

export async function uploadFile(
  sftp: SFTPWrapper,
  path: string,
  source: ByteSource,
  attributes?: FileAttributes,
): Promise<UploadResult> {
  const handle = await sendRequest<Buffer>(
    path,
    callback =>
      sftp.open(
        path,
        'w',
        attributes ? { mode: OWNER_ONLY_MODE } : {},
        callback,
      ),
    'remoteWriteFailed',
  );
  const file = { sftp, path, handle };
  try {
    await writeContent(file, source);
  } catch (error) {
    sftp.close(handle, () => {});
    throw error;
  }

  // The server handles one file's requests in order, so the rest takes one round trip.
  if (attributes) {
    // The mode is last, because chown clears setuid. `fstat` shows whether they were applied.
    const { owner, group, mode } = attributes;
    sftp.fchown(handle, Number(owner), Number(group), () => {});
    sftp.fchmod(handle, mode, () => {});
  }
  const [, stats] = await Promise.all([
    flushFile(file),
    sendRequest<Stats>(path, callback => sftp.fstat(handle, callback)),
    sendRequest(
      path,
      callback => sftp.close(handle, callback),
      'remoteWriteFailed',
    ),
  ]);
  return {
    modifiedAt: toFileStat(stats).modifiedAt,
    hasAttributes:
      !attributes || hasSameAttributes(attributes, toFileAttributes(stats)),
  };
}
