import { Buffer } from 'buffer';
import type { SFTPWrapper } from 'ssh2';
import type {
  ByteSource,
  FileAttributes,
  UploadResult,
} from '../../platform/remote/fileSystem';
import { hasErrorCode } from '../../utils/errors';
import { hasSameAttributes } from '../hasSameAttributes';
import { getHandleStats, type FileHandle } from './fileHandles';
import { REQUEST_BYTES, RequestWindow } from './RequestWindow';
import { sendRequest } from './sendRequest';
import { toFileAttributes, toFileStat } from './sftpMetadata';

const MAX_CHUNK_BYTES = 32 * REQUEST_BYTES;
const OWNER_ONLY_MODE = 0o600;

function writeRange(
  { sftp, path, handle }: FileHandle,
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

async function writeContent(
  file: FileHandle,
  source: ByteSource,
): Promise<void> {
  const writes = new RequestWindow<void>();
  let offset = 0;
  while (offset < source.size) {
    // Half a window: few reads on a fast link, and frequent chances to cancel on a slow one.
    const chunkLength = Math.ceil(writes.size / 2) * REQUEST_BYTES;
    const chunk = await source.readChunk(
      offset,
      Math.min(chunkLength, MAX_CHUNK_BYTES, source.size - offset),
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
async function flushFile({ sftp, path, handle }: FileHandle): Promise<void> {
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
    getHandleStats(file),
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
