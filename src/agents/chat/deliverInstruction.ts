import type { ConnectionLease } from '../../services/connections/types';
import { expandUserPath, isWithinDirectory } from '../../utils/remotePath';
import { AGENTS } from '../agents';
import { uploadImages } from '../runs/remoteImages';
import { getRemoteImagePath } from '../runs/remotePaths';
import { createProjectMissingError } from '../runs/runServerScript';
import { startRun } from '../runs/startRun';
import { createNotReadyError } from '../setup/createAgentSetup';
import type { LoadedChatContext } from './LoadedChatContext';
import type { QueueEntry } from './Outbox';

/** Uploads an instruction's images and starts its run. Safe to repeat after any failure. */
export async function deliverInstruction(
  { memory, setup, transcript, outbox, images, getRecord }: LoadedChatContext,
  lease: ConnectionLease,
  { instruction, mode, wasAttempted }: QueueEntry,
): Promise<'started' | 'busy' | 'cancelled'> {
  const chat = getRecord();
  const adapter = AGENTS[chat.agent];
  if (chat.lastInstructionAt === null) {
    // The app was killed between the two writes of Send.
    await memory.recordInstruction(chat, instruction.text);
  }
  const { homeDirectory, searchPath, apiKey } = await setup.prepareRun(
    chat.hostId,
    chat.agent,
  );
  const target = {
    chatId: chat.id,
    projectDirectory: expandUserPath(homeDirectory, chat.projectPath),
  };
  if (instruction.imageNames.length > 0) {
    await uploadImages(lease, target, instruction.imageNames, name =>
      images.readImage(name),
    );
  }

  await outbox.setAttempted(instruction.id, true);
  if (!outbox.findEntry(instruction.id) || !memory.findChat(chat.id)) {
    return 'cancelled';
  }
  const sessionId = instruction.startsNewSession
    ? null
    : transcript.state.sessionId;
  const result = await startRun(lease, {
    ...target,
    instruction,
    sessionId,
    searchPath,
    apiKey,
    program: adapter.program,
    launch: adapter.buildTurn({
      text: instruction.text,
      imagePaths: instruction.imageNames.map(name =>
        getRemoteImagePath(chat.id, name),
      ),
      sessionId,
      // Read-only applies if it was selected at Send or is selected now.
      mode: mode === 'readOnly' ? mode : memory.getMode(chat),
      containsHome: isWithinDirectory(target.projectDirectory, homeDirectory),
    }),
  });
  if (result === 'started' || result === 'cancelled') {
    return result;
  }

  // This attempt is known to have started nothing.
  await outbox.setAttempted(instruction.id, wasAttempted);
  if (result === 'projectMissing') {
    throw createProjectMissingError(target.projectDirectory);
  }
  if (result === 'cliMissing') {
    await setup.checkHost(chat.hostId);
    throw createNotReadyError(chat.agent);
  }
  return result;
}
