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
/** The -1 of chown(2), as SFTP's unsigned 32-bit integer. */
const UNCHANGED_OWNER_ID = 0xffffffff;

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

/** Resolves once the last write is sent, to the writes that still await their replies. */
async function sendContent(
  file: FileHandle,
  source: ByteSource,
): Promise<Promise<void>[]> {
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
  return writes.takeRequests();
}

/** Refusals are ignored: a later `fstat` shows what was applied. */
function sendAttributes(
  { sftp, handle }: FileHandle,
  { owner, group, mode }: FileAttributes,
): void {
  // Any member may set the group, but only root may set another owner.
  sftp.fchown(handle, UNCHANGED_OWNER_ID, Number(group), () => {});
  sftp.fchown(handle, Number(owner), Number(group), () => {});
  // The mode is last, because chown clears setuid.
  sftp.fchmod(handle, mode, () => {});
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
  const pendingWrites = await sendContent(file, source).catch(error => {
    sftp.close(handle, () => {});
    throw error;
  });

  // The server handles one file's requests in order, so the rest shares the last write's round trip.
  if (attributes) {
    sendAttributes(file, attributes);
  }
  const [, stats] = await Promise.all([
    flushFile(file),
    getHandleStats(file),
    sendRequest(
      path,
      callback => sftp.close(handle, callback),
      'remoteWriteFailed',
    ),
    ...pendingWrites,
  ]);
  return {
    modifiedAt: toFileStat(stats).modifiedAt,
    hasAttributes:
      !attributes || hasSameAttributes(attributes, toFileAttributes(stats)),
  };
}
