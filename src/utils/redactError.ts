export interface StackFrame {
  functionName: string;
  fileName: string;
  lineNumber: number;
  columnNumber: number;
}

/** An error class or code, such as `TypeError`, `ECONNRESET` or `permission-denied`. */
const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z_-]{0,63}$/;
/** Hermes and V8: `at functionName (location:line:column)`. */
const FRAME_PATTERN = /^ {4}at ([\w$.<>? ]+) \((.+):(\d+):(\d+)\)$/;
/** The last path segment of a location, if it is a script. */
const SCRIPT_NAME_PATTERN = /[\w.-]+\.(?:jsbundle|bundle|[jt]sx?)(?=$|[?/])/;

export function parseStackFrames(error: Error): StackFrame[] {
  // A message can hold a stack trace of its own, such as one from a server's log.
  const messageLineCount = error.message.split('\n').length;
  const stackLines = (error.stack ?? '').split('\n').slice(messageLineCount);
  return stackLines.flatMap(stackLine => {
    const [, functionName, location = '', line, column] =
      FRAME_PATTERN.exec(stackLine) ?? [];
    const fileName = SCRIPT_NAME_PATTERN.exec(location)?.[0];
    if (!functionName || !fileName) {
      return [];
    }
    return {
      functionName,
      fileName,
      lineNumber: Number(line),
      columnNumber: Number(column),
    };
  });
}

function pickIdentifier(value: unknown, fallback: string): string {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value)
    ? value
    : fallback;
}

/**
 * Copies only the class name, code and stack frames. The message is dropped whole, because no
 * filter can recognize every password, address or line of a file.
 */
export function redactError(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error();
  const code = 'code' in error ? error.code : undefined;
  const redacted = new Error(pickIdentifier(code, 'Message removed'));
  redacted.name = pickIdentifier(error.name, 'Error');
  redacted.stack = [
    `${redacted.name}: ${redacted.message}`,
    ...parseStackFrames(error).map(
      frame =>
        `    at ${frame.functionName} (${frame.fileName}:${frame.lineNumber}:${frame.columnNumber})`,
    ),
  ].join('\n');
  return redacted;
}
