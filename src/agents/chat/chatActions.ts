import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import { AGENTS } from '../agents';
import type { RequestAnswer } from '../types';
import { createImageLimitError, MAX_IMAGE_COUNT } from './ChatImages';
import type { LoadedChatContext } from './LoadedChatContext';
import { EMPTY_DRAFT, mergeDrafts, type Draft } from './Outbox';

/** About 50,000 tokens. A longer text belongs in a file that the agent can read in parts. */
const MAX_INSTRUCTION_LENGTH = 200_000;

export async function attachImages({
  outbox,
  images,
}: LoadedChatContext): Promise<void> {
  const imageNames = await images.pickImages(
    MAX_IMAGE_COUNT - outbox.state.draft.imageNames.length,
  );
  await outbox.updateState({
    draft: mergeDrafts(outbox.state.draft, { text: '', imageNames }),
  });
}

export async function removeImage(
  { outbox, images }: LoadedChatContext,
  imageName: string,
): Promise<void> {
  const { text, imageNames } = outbox.state.draft;
  await outbox.updateState({
    draft: { text, imageNames: imageNames.filter(name => name !== imageName) },
  });
  await images.deleteImage(imageName);
}

async function enqueueInstruction(
  context: LoadedChatContext,
  { text, imageNames }: Draft,
  {
    startsNewSession,
    nextDraft,
  }: { startsNewSession: boolean; nextDraft: Draft },
): Promise<void> {
  const { outbox, memory, getRecord } = context;
  const chat = getRecord();
  const instruction = {
    id: createId(),
    text,
    imageNames,
    startsNewSession,
    createdAt: Date.now(),
  };
  const entry = {
    instruction,
    mode: memory.getMode(chat),
    wasAttempted: false,
  };
  try {
    await Promise.all([
      memory.recordInstruction(chat, text),
      outbox.updateState({
        draft: nextDraft,
        queue: [...outbox.state.queue, entry],
      }),
    ]);
  } catch (error) {
    await Promise.allSettled([cancelInstruction(context, instruction.id)]);
    throw error;
  }
}

export async function sendDraft(context: LoadedChatContext): Promise<void> {
  const { imageNames } = context.outbox.state.draft;
  const text = context.outbox.state.draft.text.trim();
  if (text.length > MAX_INSTRUCTION_LENGTH) {
    throw new AppError(
      'agentInstructionTooLong',
      `text exceeds ${MAX_INSTRUCTION_LENGTH} characters`,
      {
        limit: MAX_INSTRUCTION_LENGTH,
      },
    );
  }
  if (imageNames.length > MAX_IMAGE_COUNT) {
    throw createImageLimitError();
  }
  if (text !== '' || imageNames.length > 0) {
    await enqueueInstruction(
      context,
      { text, imageNames },
      { startsNewSession: false, nextDraft: EMPTY_DRAFT },
    );
  }
}

export async function resendLastInstruction(
  context: LoadedChatContext,
  { startsNewSession } = { startsNewSession: false },
): Promise<void> {
  const { transcript, outbox } = context;
  const { lastInstruction, run } = transcript.state;
  const { queue, draft } = outbox.omitConfirmed(transcript.state);
  // The checks make a double tap send once.
  if (lastInstruction && !run && queue.length === 0) {
    await enqueueInstruction(context, lastInstruction, {
      startsNewSession,
      nextDraft: draft,
    });
  }
}

export async function cancelInstruction(
  { outbox }: LoadedChatContext,
  instructionId: string,
): Promise<void> {
  const { stoppingRunIds } = outbox.state;
  if (outbox.findEntry(instructionId)?.wasAttempted === false) {
    await outbox.returnToDraft(instructionId);
  } else if (!stoppingRunIds.includes(instructionId)) {
    await outbox.updateState({
      stoppingRunIds: [...stoppingRunIds, instructionId],
    });
  }
}

export async function stopRun(context: LoadedChatContext): Promise<void> {
  const { run } = context.transcript.state;
  // Last first, since each returns to the start of the draft.
  const queuedIds = context.outbox.state.queue
    .map(entry => entry.instruction.id)
    .reverse();
  await Promise.all(
    [...queuedIds, ...(run ? [run.id] : [])].map(id =>
      cancelInstruction(context, id),
    ),
  );
}

export async function answerRequest(
  { transcript, outbox, getRecord }: LoadedChatContext,
  itemId: string,
  answer: RequestAnswer,
): Promise<void> {
  const { answers } = outbox.state;
  const request = transcript.state.run?.openRequests.find(
    open => open.itemId === itemId,
  );
  const line =
    request && AGENTS[getRecord().agent].encodeAnswer?.(request, answer);
  if (line && !answers.some(other => other.itemId === itemId)) {
    await outbox.updateState({
      answers: [...answers, { itemId, requestId: request.requestId, line }],
    });
  }
}

export async function moveDraft(
  source: LoadedChatContext,
  destination: LoadedChatContext,
): Promise<void> {
  const { draft } = source.outbox.state;
  for (const imageName of draft.imageNames) {
    await destination.images.writeImage(
      imageName,
      await source.images.readImage(imageName),
    );
  }
  await destination.outbox.updateState({
    draft: mergeDrafts(draft, destination.outbox.state.draft),
  });
  await source.outbox.updateState({ draft: EMPTY_DRAFT });
}
