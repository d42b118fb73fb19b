import fc from 'fast-check';
import { AppError } from '../../../src/utils/errors';
import { parseStackFrames, redactError } from '../../../src/utils/redactError';

const RELEASE_FRAME =
  '    at openShell (address at index.android.bundle:1:48213)';

function createError(message: string, frames = [RELEASE_FRAME]) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

test('the report does not depend on the message', () => {
  const line = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constant('    at chargeCard (/srv/billing/secret.js:10:4)'),
  );
  fc.assert(
    fc.property(fc.array(line), lines => {
      expect(redactError(createError(lines.join('\n'))).stack).toBe(
        'TypeError: Message removed\n    at openShell (index.android.bundle:1:48213)',
      );
    }),
    { seed: 7 },
  );
});

test('an AppError keeps its code and loses its parameters', () => {
  const error = new AppError('unexpected', 'db.example.com', {
    detail: 'hunter2',
  });
  const redacted = redactError(error);
  expect(redacted.message).toBe('unexpected');
  expect(redacted).not.toHaveProperty('params');
});

test('a code that is not an identifier is dropped', () => {
  const error = Object.assign(new Error(), { code: 'root@192.0.2.10' });
  expect(redactError(error).message).toBe('Message removed');
});

test('a thrown string is dropped', () => {
  expect(redactError('hunter2').stack).not.toContain('hunter2');
});

test.each([
  [
    'address at /private/var/containers/Bundle/Application/1F0C/Paguro.app/main.jsbundle',
    'main.jsbundle',
  ],
  [
    'http://192.0.2.10:8081/dev/phone/index.bundle//&platform=ios',
    'index.bundle',
  ],
])('a frame at %s keeps only the script name', (location, fileName) => {
  const error = createError('', [`    at render (${location}:3:14)`]);
  expect(parseStackFrames(error)).toEqual([
    { functionName: 'render', fileName, lineNumber: 3, columnNumber: 14 },
  ]);
});
