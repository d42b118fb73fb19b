import { createStore } from 'zustand/vanilla';
import type { PickedFile } from '../../platform/Pickers';
import type { Platform } from '../../platform/Platform';
import { createId } from '../../utils/createId';
import { createTaskQueue, type EnqueueTask } from '../../utils/createTaskQueue';
import { AppError, toAppError } from '../../utils/errors';
import { getBaseName } from '../../utils/remotePath';
import type { ConnectionService } from '../connections/createConnectionService';
import type { SiblingFiles } from './createSiblingFiles';
import { runWithFileSystem } from './runWithFileSystem';
import { runDownload, runUpload, type TransferRequest } from './transferJobs';

const PROGRESS_INTERVAL_MS = 100;
/** How long a finished transfer stays listed. */
const DONE_DISPLAY_MS = 5_000;

export interface Transfer extends TransferRequest {
  id: string;
  /** A `downloaded` file is in the app's cache, and still needs a location from the user. */
  state: 'waiting' | 'running' | 'downloaded' | 'done' | 'failed';
  transferredBytes: number;
  error?: AppError;
}

interface Dependencies {
  platform: Pick<Platform, 'deviceFiles' | 'pickers'>;
  connections: ConnectionService;
  siblings: SiblingFiles;
  onUploadEnd(hostId: string): void;
}

/** Uploads and downloads, one at a time per host. They continue when their screen closes. */
export function createTransferQueue({
  platform,
  connections,
  siblings,
  onUploadEnd,
}: Dependencies) {
  const { deviceFiles, pickers } = platform;
  const downloadDirectory = `${deviceFiles.cacheDirectory}/downloads`;
  const store = createStore<{ transfers: Transfer[] }>(() => ({
    transfers: [],
  }));
  const queuesByHostId = new Map<string, EnqueueTask>();

  /** The OS empties the cache in time, so a failure needs no report. */
  const deleteCachedPath = (path: string) =>
    deviceFiles.deletePath(path).catch(() => {});
  const staleDownloadCleanup = deleteCachedPath(downloadDirectory);

  const getTransfer = (id: string) =>
    store.getState().transfers.find(transfer => transfer.id === id);

  function updateTransfer(id: string, changes: Partial<Transfer>): void {
    store.setState(({ transfers }) => ({
      transfers: transfers.map(transfer =>
        transfer.id === id ? { ...transfer, ...changes } : transfer,
      ),
    }));
  }

  /** Cancels the transfer if it has not ended. */
  function removeTransfer(id: string): void {
    const transfer = getTransfer(id);
    store.setState(({ transfers }) => ({
      transfers: transfers.filter(other => other !== transfer),
    }));
    // A running job still uses its file, and deletes it when it stops.
    if (transfer && transfer.state !== 'running') {
      deleteCachedPath(transfer.devicePath);
    }
  }

  function markDone(id: string): void {
    updateTransfer(id, { state: 'done' });
    setTimeout(() => removeTransfer(id), DONE_DISPLAY_MS);
  }

  async function exportDownload({
    id,
    devicePath,
    remotePath,
  }: Transfer): Promise<void> {
    updateTransfer(id, { state: 'downloaded', error: undefined });
    try {
      if (await pickers.exportFile(devicePath, getBaseName(remotePath))) {
        markDone(id);
      }
    } catch (error) {
      updateTransfer(id, { error: toAppError(error) });
    }
  }

  function createProgressReporter(id: string) {
    let reportedAt = 0;
    return (transferredBytes: number, size: number) => {
      if (!getTransfer(id)) {
        throw new AppError('transferCancelled', 'The transfer was removed');
      }
      if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
        reportedAt = Date.now();
        updateTransfer(id, { transferredBytes, size });
      }
    };
  }

  async function runTransfer(id: string): Promise<void> {
    await staleDownloadCleanup;
    const transfer = getTransfer(id);
    if (!transfer) {
      return;
    }
    const isUpload = transfer.direction === 'upload';
    const runJob = isUpload ? runUpload : runDownload;
    const reportProgress = createProgressReporter(id);
    updateTransfer(id, { state: 'running' });
    const error = await runWithFileSystem(
      connections,
      transfer.hostId,
      fileSystem =>
        runJob(transfer, { fileSystem, deviceFiles, siblings, reportProgress }),
    ).then(() => null, toAppError);

    if (!getTransfer(id)) {
      await deleteCachedPath(transfer.devicePath);
    } else if (error) {
      updateTransfer(id, { state: 'failed', error });
    } else if (isUpload) {
      markDone(id);
    } else {
      void exportDownload(transfer);
    }
    if (isUpload) {
      onUploadEnd(transfer.hostId);
    }
  }

  function enqueueTransfer({ id, hostId }: Transfer): void {
    const enqueueTask = queuesByHostId.get(hostId) ?? createTaskQueue();
    queuesByHostId.set(hostId, enqueueTask);
    void enqueueTask(() => runTransfer(id));
  }

  function addTransfer(request: TransferRequest): void {
    const transfer: Transfer = {
      ...request,
      id: createId(),
      state: 'waiting',
      transferredBytes: 0,
    };
    store.setState(({ transfers }) => ({
      transfers: [...transfers, transfer],
    }));
    enqueueTransfer(transfer);
  }

  return {
    store,
    removeTransfer,
    exportDownload,
    /** Takes over the deletion of `file`. */
    startUpload: (
      hostId: string,
      file: PickedFile,
      remotePath: string,
      shouldReplace = false,
    ) =>
      addTransfer({
        hostId,
        direction: 'upload',
        remotePath,
        devicePath: file.path,
        size: file.size,
        shouldReplace,
      }),
    startDownload: (hostId: string, remotePath: string) =>
      addTransfer({
        hostId,
        direction: 'download',
        remotePath,
        devicePath: `${downloadDirectory}/${createId()}`,
        size: 0,
        shouldReplace: false,
      }),
    retryTransfer(transfer: Transfer): void {
      if (getTransfer(transfer.id)?.state === 'failed') {
        updateTransfer(transfer.id, {
          state: 'waiting',
          transferredBytes: 0,
          error: undefined,
        });
        enqueueTransfer(transfer);
      }
    },
  };
}
