import { Buffer } from 'buffer';
import type { ConnectionLease } from '../../services/connections/types';
import { AppError } from '../../utils/errors';
import { expandUserPath, joinPath } from '../../utils/remotePath';
import type { AgentChat } from '../memory/records';
import { getRemoteImagePath, IMAGES_DIRECTORY } from './remotePaths';
import { createProjectMissingError, runServerScript } from './runServerScript';

/** Above a 2048-pixel PNG without compression. */
const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

/** `set -C` keeps an existing .gitignore, and does not write through a link. */
const PREPARE_SCRIPT = `cd "$2" 2>/dev/null || { echo projectMissing; exit; }
[ -w . ] || [ -w ${IMAGES_DIRECTORY} ] || { echo projectReadOnly; exit; }
mkdir -p ${IMAGES_DIRECTORY} && cd ${IMAGES_DIRECTORY} || exit
(set -C; echo '*' >.gitignore) 2>/dev/null
umask 077
mkdir -p $1 && echo done`;

export async function uploadImages(
  lease: ConnectionLease,
  { chatId, projectDirectory }: { chatId: string; projectDirectory: string },
  imageNames: string[],
  readImage: (imageName: string) => Promise<Uint8Array>,
): Promise<void> {
  const [result, fileSystem] = await Promise.all([
    runServerScript(lease, ['done', 'projectMissing', 'projectReadOnly'], {
      script: PREPARE_SCRIPT,
      args: [chatId, projectDirectory],
    }),
    lease.getFileSystem(),
  ]);
  if (result === 'projectMissing') {
    throw createProjectMissingError(projectDirectory);
  }
  if (result === 'projectReadOnly') {
    throw new AppError(
      'agentProjectReadOnly',
      'projectDirectory is not writable',
      { path: projectDirectory },
    );
  }
  await Promise.all(
    imageNames.map(async imageName => {
      const path = joinPath(
        projectDirectory,
        getRemoteImagePath(chatId, imageName),
      );
      const [bytes, stat] = await Promise.all([
        readImage(imageName),
        fileSystem.getStat(path),
      ]);
      // An earlier attempt may have uploaded it, and the CLI may be reading it now.
      if (stat?.size !== bytes.length) {
        await fileSystem.writeFile(path, bytes);
      }
    }),
  );
}

export async function downloadImage(
  lease: ConnectionLease,
  chat: AgentChat,
  imageName: string,
): Promise<Uint8Array> {
  const fileSystem = await lease.getFileSystem();
  const path = joinPath(
    expandUserPath(await fileSystem.getHomeDirectory(), chat.projectPath),
    getRemoteImagePath(chat.id, imageName),
  );
  const stat = await fileSystem.getStat(path);
  if (stat?.type !== 'file' || stat.size > MAX_IMAGE_BYTES) {
    throw new AppError(
      'agentImageMissing',
      `imageName "${imageName}" is not on the server`,
    );
  }
  const chunks: Uint8Array[] = [];
  await fileSystem.downloadFile(path, stat.size, async chunk => {
    chunks.push(chunk);
  });
  return Buffer.concat(chunks);
}
