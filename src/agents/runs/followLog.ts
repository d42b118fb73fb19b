import type { ConnectionLease } from '../../services/connections/types';
import { AppError } from '../../utils/errors';
import { decodeUtf8 } from '../../utils/utf8';
import {
  CONTROL_PREFIX,
  LogStreamParser,
  type LogStreamListener,
} from './LogStreamParser';
import { createScriptError } from './runServerScript';
import {
  CHATS_DIRECTORY,
  END_RUN_FUNCTIONS,
  LOCK_FUNCTIONS,
} from './shellFunctions';

/**
 * Claude Code logs about 300 bytes for each streamed word, then the whole message. When catching
 * up, the words of a finished message are replaced by their byte count.
 */
const SKIP_DELTAS_PROGRAM = `function flush(i) { for (i = 0; i < count; i++) print held[i]; count = size = 0 }
/^[{]"type":"stream_event"/ { held[count++] = $0; size += length($0) + 1; next }
/^[{]"type":"assistant"/ { print "${CONTROL_PREFIX}skip " size + 0; count = 0 }
{ flush(); print }
END { flush() }`;

/** The offset is void if the log has been replaced, and too large if a crash has truncated it. */
const SEND_BACKLOG = `header=$(head -n 1 log) size=$(($(wc -c <log))) offset=0
case $header in *'"id":"'"$2"'"'*) offset=$(($3 < size ? $3 : size)) ;; esac
echo ${CONTROL_PREFIX}skip $offset
line_count=$(($(tail -c +$((offset + 1)) log | wc -l)))
read_backlog() { tail -c +$((offset + 1)) log 2>/dev/null | head -n $line_count; }
if [ $line_count -gt 0 ]; then
  read_backlog | tr '\\0' ' ' | awk '${SKIP_DELTAS_PROGRAM}' || exit
  offset=$((offset + $(read_backlog | wc -c)))
fi
[ ! -L lock ] && [ $(wc -c <log) -eq $size ] && echo ${CONTROL_PREFIX}idle || echo ${CONTROL_PREFIX}running`;

/** A closed channel sends no signal, so the end of stdin is what ends `tail`. */
const FOLLOW_SCRIPT = `export LC_ALL=C
cd ${CHATS_DIRECTORY}/$1 2>/dev/null && [ -s log ] || { echo ${CONTROL_PREFIX}missing; exit; }
${LOCK_FUNCTIONS}
${END_RUN_FUNCTIONS}
clear_stale_lock
${SEND_BACKLOG}
tail -c +$((offset + 1)) -f log &
tail_pid=$!
exec 3<&0 >/dev/null 2>&1
{ cat <&3; kill $tail_pid; } &
while sleep 2 && kill -0 $tail_pid && [ "$(head -n 1 log)" = "$header" ]; do clear_stale_lock; done
kill $tail_pid $!`;

export interface LogPosition {
  chatId: string;
  logId: string | null;
  offset: number;
}

export interface FollowListener extends LogStreamListener {
  /** `error` is `null` if the script ended after catching up, as when the log is missing or replaced. */
  onEnd(error: unknown): void;
}

/** Streams the chat's log from `position`. The result stops it, with no further call to `listener`. */
export function followLog(
  lease: ConnectionLease,
  { chatId, logId, offset }: LogPosition,
  listener: FollowListener,
): () => void {
  let isActive = true;
  let isCaughtUp = false;
  let stderr = '';
  const parser = new LogStreamParser({
    onLine(line, endOffset) {
      if (isActive) {
        listener.onLine(line, endOffset);
      }
    },
    onCaughtUp(status) {
      isCaughtUp = true;
      if (isActive) {
        listener.onCaughtUp(status);
      }
    },
  });

  const pendingChannel = lease.startCommand(
    { script: FOLLOW_SCRIPT, args: [chatId, logId ?? '', String(offset)] },
    {
      onStdout(chunk) {
        try {
          parser.pushChunk(chunk);
        } catch (error) {
          endFollowing(error);
        }
      },
      onStderr(chunk) {
        stderr += decodeUtf8(chunk);
      },
      onClose({ connectionLost }) {
        if (connectionLost) {
          endFollowing(
            new AppError(
              'connectionLost',
              'The connection ended while following the log',
            ),
          );
        } else {
          endFollowing(isCaughtUp ? null : createScriptError(stderr));
        }
      },
    },
  );
  pendingChannel.catch(endFollowing);

  function stopFollowing(): void {
    isActive = false;
    pendingChannel.then(channel => channel.close()).catch(endFollowing);
  }

  function endFollowing(error: unknown): void {
    if (isActive) {
      stopFollowing();
      listener.onEnd(error);
    }
  }

  return stopFollowing;
}
