import fc from 'fast-check';
import { EchoPredictor } from '../../../pages/terminal/prediction/EchoPredictor';

const BACKSPACE = '\x7f';
const NOTHING = { deleteCount: 0, text: '' };

function createFixture({ text = '$ ', isEditorActive = true } = {}) {
  const line = { text, isEditorActive };
  const predictor = new EchoPredictor(() => ({ ...line }));
  let now = 0;
  return {
    predictor,
    typeKeys(keys) {
      [...keys].forEach(key => predictor.handleInput(key, now));
    },
    receiveLine(lineText, delayMs = 200) {
      now += delayMs;
      line.text = lineText;
      predictor.handleOutput(now);
    },
  };
}

function createConfirmedFixture() {
  const fixture = createFixture();
  fixture.typeKeys('l');
  fixture.receiveLine('$ l');
  return fixture;
}

test('shows nothing before the first echo', () => {
  const { predictor, typeKeys } = createFixture();
  typeKeys('ls');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('shows the keys in flight once the first is echoed', () => {
  const { predictor, typeKeys, receiveLine } = createFixture();
  typeKeys('ls -l');
  receiveLine('$ l');
  expect(predictor.getPrediction().text).toBe('s -l');
});

test('accepts several echoes in one batch', () => {
  const { predictor, typeKeys, receiveLine } = createConfirmedFixture();
  typeKeys('s -l');
  receiveLine('$ ls -');
  expect(predictor.getPrediction().text).toBe('l');
});

test('predicts Backspace over echoed input but not over the prompt', () => {
  const { predictor, typeKeys } = createConfirmedFixture();
  typeKeys(`${BACKSPACE.repeat(3)}p`);
  expect(predictor.getPrediction()).toEqual({ deleteCount: 1, text: 'p' });
});

test('shows nothing on a fast link', () => {
  const { predictor, typeKeys, receiveLine } = createFixture();
  typeKeys('ls');
  receiveLine('$ l', 5);
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('starts with the first slow echo on a link that was fast', () => {
  const { predictor, typeKeys, receiveLine } = createFixture();
  typeKeys('abcd');
  receiveLine('$ a', 1);
  receiveLine('$ ab', 1);
  receiveLine('$ abc', 400);
  expect(predictor.getPrediction().text).toBe('d');
});

test.each(['\r', '\t', '\x03', '\x1b'])('shows no key after %j', key => {
  const { predictor, typeKeys } = createConfirmedFixture();
  typeKeys(`${key}secret`);
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('is suspended by output that is not an echo', () => {
  const { predictor, typeKeys, receiveLine } = createConfirmedFixture();
  receiveLine('Password: ');
  typeKeys('secret');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('keeps shown keys through a repaint, and shows no new one', () => {
  const { predictor, typeKeys, receiveLine } = createConfirmedFixture();
  typeKeys('a');
  receiveLine('$ l', 5);
  typeKeys('b');
  expect(predictor.getPrediction().text).toBe('a');
});

test('removes a guess that the server contradicts', () => {
  const { predictor, typeKeys, receiveLine } = createConfirmedFixture();
  typeKeys('ab');
  receiveLine('$ lX');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('expires an unanswered guess after about one round trip', () => {
  const { predictor, typeKeys } = createConfirmedFixture();
  typeKeys('s');
  expect(predictor.getExpiryTime()).toBe(200 + 200 + 60);
});

test('resumes after keys typed ahead of the prompt', () => {
  const { predictor, typeKeys, receiveLine } = createConfirmedFixture();
  typeKeys('\rpw');
  receiveLine('$ p');
  typeKeys('d -P');
  receiveLine('$ pw', 20);
  receiveLine('$ pwd');
  expect(predictor.getPrediction().text).toBe(' -P');
});

test('does not take a mask for the echo of a typed asterisk', () => {
  const { predictor, typeKeys, receiveLine } = createFixture({ text: 'PIN: ' });
  typeKeys('*secret');
  receiveLine('PIN: *');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('does not take the echo of a command for that of the password after it', () => {
  const { predictor, typeKeys, receiveLine } = createFixture({
    text: '$ read -',
  });
  typeKeys('s\rsecret');
  receiveLine('$ read -s');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test("does not trust the kernel's echo of keys typed during a command", () => {
  const { predictor, typeKeys, receiveLine } = createFixture({
    text: '',
    isEditorActive: false,
  });
  typeKeys('secret');
  receiveLine('se');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test("does not trust the kernel's echo of keys that were corrected", () => {
  const { predictor, typeKeys, receiveLine } = createFixture({
    text: '',
    isEditorActive: false,
  });
  typeKeys(`sw${BACKSPACE}ecret`);
  receiveLine('sw');
  expect(predictor.getPrediction()).toEqual(NOTHING);
});

test('never shows a password, however keys and output interleave', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab*'), minLength: 1 });
  const schedule = fc.infiniteStream(fc.integer({ min: 0, max: 3 }));
  const mask = fc.constantFrom('', '*');
  fc.assert(
    fc.property(
      text,
      text,
      mask,
      schedule,
      (command, password, echo, steps) => {
        const { predictor, typeKeys, receiveLine } = createFixture();
        const keys = [...`${command}\r${password}`];
        const getLineAfter = keyCount =>
          keyCount <= command.length
            ? `$ ${command.slice(0, keyCount)}`
            : `Password: ${echo.repeat(keyCount - command.length - 1)}`;
        let answeredCount = 0;
        const expectOnlyCommandShown = () =>
          expect(
            command.startsWith(predictor.getPrediction().text, answeredCount),
          ).toBe(true);

        keys.forEach((key, index) => {
          typeKeys(key);
          expectOnlyCommandShown();
          const batchSize = Math.max(0, steps.next().value - 1);
          if (batchSize > 0) {
            answeredCount = Math.min(index + 1, answeredCount + batchSize);
            receiveLine(getLineAfter(answeredCount));
            expectOnlyCommandShown();
          }
        });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
