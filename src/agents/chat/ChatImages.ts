import { Buffer } from 'buffer';
import type { PickedFile } from '../../platform/Pickers';
import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import { downloadImage } from '../runs/remoteImages';
import type { ChatContext } from './ChatContext';

export const MAX_IMAGE_COUNT = 5;
const MAX_IMAGE_DIMENSION = 2048;

const PNG_FIRST_BYTE = 0x89;

export function createImageLimitError(): AppError {
  return new AppError(
    'agentTooManyImages',
    `An instruction takes at most ${MAX_IMAGE_COUNT} images`,
    {
      limit: MAX_IMAGE_COUNT,
    },
  );
}

const getFileName = (imageName: string) => `images/${imageName}`;

/** A chat's images on the device. */
export class ChatImages {
  constructor(private readonly context: ChatContext) {}

  /** Resolves to the names of the stored images. */
  async pickImages(maxCount: number): Promise<string[]> {
    if (maxCount <= 0) {
      throw createImageLimitError();
    }
    const pickedFiles = await this.context.platform.pickers.pickImages({
      maxCount,
      maxDimension: MAX_IMAGE_DIMENSION,
    });
    return Promise.all(pickedFiles.map(file => this.importImage(file)));
  }

  async readImage(imageName: string): Promise<Uint8Array> {
    return (
      (await this.context.files.readBytes(getFileName(imageName))) ??
      this.fetchImage(imageName)
    );
  }

  async readImageUri(imageName: string): Promise<string> {
    const base64 = Buffer.from(await this.readImage(imageName)).toString(
      'base64',
    );
    return `data:image/${imageName.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`;
  }

  writeImage(imageName: string, bytes: Uint8Array): Promise<void> {
    return this.context.files.writeBytes(getFileName(imageName), bytes);
  }

  deleteImage(imageName: string): Promise<void> {
    return this.context.files.deleteFile(getFileName(imageName));
  }

  private async importImage({ path, size }: PickedFile): Promise<string> {
    const { deviceFiles } = this.context.platform;
    try {
      const bytes = await deviceFiles.readBytes(path, 0, size);
      // A picker keeps the name, such as photo.heic, of an image that it has converted.
      const imageName = `${createId()}.${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpg'}`;
      await this.writeImage(imageName, bytes);
      return imageName;
    } finally {
      await deviceFiles.deletePath(path);
    }
  }

  private async fetchImage(imageName: string): Promise<Uint8Array> {
    const chat = this.context.getRecord();
    const lease = this.context.connections.acquireLease(chat.hostId, {
      interactive: false,
    });
    try {
      const bytes = await downloadImage(lease, chat, imageName);
      await this.writeImage(imageName, bytes);
      return bytes;
    } finally {
      lease.release();
    }
  }
}
