import type { MarkedToken } from 'marked';
import { shallow } from 'zustand/vanilla/shallow';
import type {
  ChatItem,
  Instruction,
  ItemOfType,
} from '../../../agents/transcript/items';
import { getBaseName } from '../../../utils/remotePath';
import { parseBlocks } from '../markdown/parseBlocks';

interface BlockRow {
  type: 'block';
  id: string;
  token: MarkedToken;
  isStreaming: boolean;
}

export type FeedRow =
  | Exclude<ChatItem, { type: 'reply' }>
  | BlockRow
  | { type: 'queued'; id: string; instruction: Instruction }
  | { type: 'end'; id: string };

/** The list opens at the top of its last row, so that row has to be a short one. */
const END_ROW: FeedRow = { type: 'end', id: 'end' };

interface ParsedReply {
  reply: ItemOfType<'reply'>;
  tokens: MarkedToken[];
  rows: BlockRow[];
}

function parseReply(
  reply: ItemOfType<'reply'>,
  previous?: ParsedReply,
): ParsedReply {
  // A finished reply is parsed whole, because a link's definition can follow its use.
  const tokens = parseBlocks(
    reply.text,
    reply.isStreaming ? previous?.tokens : [],
  );
  const rows = tokens
    .filter(token => token.type !== 'space' && token.type !== 'def')
    .map((token, index, blocks) => {
      const previousRow = previous?.rows[index];
      const row: BlockRow = {
        type: 'block',
        id: `${reply.id}/${index}`,
        token,
        isStreaming: reply.isStreaming && index === blocks.length - 1,
      };
      return previousRow && shallow(previousRow, row) ? previousRow : row;
    });
  return { reply, tokens, rows };
}

/** An approval and its step show the same action: the approval while it waits, then the step. A denial stays. */
function omitDuplicateActions(items: ChatItem[]): ChatItem[] {
  // A step can have the relative form of its approval's path.
  const awaitedTitles = items.flatMap(item =>
    item.type === 'request' && item.status === 'pending'
      ? getBaseName(item.action.title)
      : [],
  );
  return items.filter(item => {
    switch (item.type) {
      case 'step':
        return (
          item.status !== 'running' ||
          !awaitedTitles.includes(getBaseName(item.action.title))
        );
      case 'request':
        return (
          item.status === 'pending' ||
          item.status === 'denied' ||
          item.questions.length > 0
        );
      default:
        return true;
    }
  });
}

/**
 * Makes each Markdown block a row, so that a long reply is virtualized too. An unchanged row keeps
 * its identity and is not rendered again.
 */
export function createRowBuilder() {
  const repliesById = new Map<string, ParsedReply>();

  function listReplyRows(reply: ItemOfType<'reply'>): FeedRow[] {
    const previous = repliesById.get(reply.id);
    const parsed =
      previous?.reply === reply ? previous : parseReply(reply, previous);
    repliesById.set(reply.id, parsed);
    return parsed.rows;
  }

  return (items: ChatItem[], queuedInstructions: Instruction[]): FeedRow[] => [
    ...omitDuplicateActions(items).flatMap(item =>
      item.type === 'reply' ? listReplyRows(item) : item,
    ),
    ...queuedInstructions.map(instruction => ({
      type: 'queued' as const,
      id: instruction.id,
      instruction,
    })),
    END_ROW,
  ];
}
