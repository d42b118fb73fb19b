import { Buffer } from 'buffer';
import { Readable, Writable } from 'stream';
import { FTPError, type Client } from 'basic-ftp';
import {
  createByteSource,
  type ByteSource,
  type FileAttributes,
  type UploadResult,
} from '../../platform/remote/fileSystem';
import { AppError } from '../../utils/errors';
import { createFileError } from '../../utils/fileErrors';
import { hasSameAttributes } from '../hasSameAttributes';
import { ignoreNegativeReply } from './ftpErrors';
import { getFileDetails, getModifiedTime } from './ftpMetadata';

/** Each chunk costs the caller a call into the device's file system. */
const CHUNK_BYTES = 256 * 1024;
const WORLD_READABLE_BIT = 0o004;

export async function downloadFile(
  client: Client,
  path: string,
  expectedSize: number,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  let byteCount = 0;
  const destination = new Writable({
    highWaterMark: CHUNK_BYTES,
    writev(writes, callback) {
      const chunk = Buffer.concat(writes.map(write => write.chunk));
      byteCount += chunk.length;
      onChunk(chunk).then(() => callback(), callback);
    },
  });
  await client.downloadTo(destination, path);
  // A data connection that ends early looks like the end of the file.
  if (byteCount < expectedSize && byteCount < (await client.size(path))) {
    throw new AppError(
      'connectionLost',
      `Received ${byteCount} of ${expectedSize} bytes`,
    );
  }
}

async function storeContent(
  client: Client,
  path: string,
  source: ByteSource,
): Promise<void> {
  let offset = 0;
  const stream = new Readable({
    read() {
      const length = Math.min(CHUNK_BYTES, source.size - offset);
      if (length === 0) {
        stream.push(null);
        return;
      }
      source.readChunk(offset, length).then(
        chunk => stream.push(Buffer.from(chunk)),
        error => client.ftp.closeWithError(error),
      );
      offset += length;
    },
    // The data socket's error is passed on to its source, where it would close the client.
    destroy: (_error, callback) => callback(null),
  });
  try {
    await client.uploadFrom(stream, path);
  } catch (error) {
    if (!(error instanceof FTPError) && !client.closed) {
      // The server broke off the data connection. Its reason, such as a full disk, is the next reply.
      await client.send('NOOP').finally(() => client.close());
    }
    throw error;
  }
}

/** Resolves to whether the file has `attributes` afterwards. FTP cannot change an owner. */
async function applyAttributes(
  client: Client,
  path: string,
  attributes: FileAttributes,
): Promise<boolean> {
  const mode = attributes.mode.toString(8).padStart(3, '0');
  await client.sendIgnoringError(`SITE CHMOD ${mode} ${path}`);
  return hasSameAttributes(attributes, await getFileDetails(client, path));
}

export async function uploadFile(
  client: Client,
  path: string,
  source: ByteSource,
  attributes?: FileAttributes,
): Promise<UploadResult> {
  if (attributes && !(attributes.mode & WORLD_READABLE_BIT)) {
    // STOR takes no mode, but keeps that of an existing file.
    await storeContent(client, path, createByteSource(new Uint8Array()));
    await client.sendIgnoringError(`SITE CHMOD 600 ${path}`);
  }
  await storeContent(client, path, source);
  const storedSize = await client.size(path).catch(ignoreNegativeReply);
  if (storedSize !== null && storedSize !== source.size) {
    throw createFileError(
      'remoteWriteFailed',
      path,
      `Stored ${storedSize} of ${source.size} bytes`,
    );
  }
  return {
    hasAttributes:
      !attributes || (await applyAttributes(client, path, attributes)),
    modifiedAt: await getModifiedTime(client, path),
  };
}
