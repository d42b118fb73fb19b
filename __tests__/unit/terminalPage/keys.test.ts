import { encodeKey } from '../../../pages/terminal/input/encodeKey';
import { interpretKeyDown } from '../../../pages/terminal/input/interpretKeyDown';

describe('encodeKey', () => {
  test.each([
    [{ key: 'a' }, 'a'],
    [{ key: '👻' }, '👻'],
    [{ key: 'c', ctrl: true }, '\x03'],
    [{ key: 'C', ctrl: true }, '\x03'],
    [{ key: ' ', ctrl: true }, '\x00'],
    [{ key: '[', ctrl: true }, '\x1b'],
    [{ key: '/', ctrl: true }, '\x1f'],
    [{ key: 'ñ', ctrl: true }, 'ñ'],
    [{ key: '.', alt: true }, '\x1b.'],
    [{ key: 'x', ctrl: true, alt: true }, '\x1b\x18'],
    [{ key: 'Enter' }, '\r'],
    [{ key: 'Escape' }, '\x1b'],
    [{ key: 'Tab', shift: true }, '\x1b[Z'],
    [{ key: 'Backspace' }, '\x7f'],
    [{ key: 'Backspace', alt: true }, '\x1b\x7f'],
    [{ key: 'ArrowUp' }, '\x1b[A'],
    [{ key: 'ArrowLeft', ctrl: true }, '\x1b[1;5D'],
    [{ key: 'Home' }, '\x1b[H'],
    [{ key: 'PageDown' }, '\x1b[6~'],
    [{ key: 'Delete', alt: true }, '\x1b[3;3~'],
    [{ key: 'F1' }, '\x1bOP'],
    [{ key: 'F4', shift: true }, '\x1b[1;2S'],
    [{ key: 'F12' }, '\x1b[24~'],
    [{ key: 'Shift' }, null],
    [{ key: 'Dead', alt: true }, null],
  ])('encodes %j', (press, expected) => {
    expect(encodeKey(press, false)).toBe(expected);
  });

  test.each([
    [{ key: 'ArrowUp' }, '\x1bOA'],
    [{ key: 'End' }, '\x1bOF'],
    [{ key: 'ArrowUp', ctrl: true }, '\x1b[1;5A'],
  ])('encodes %j in application cursor mode', (press, expected) => {
    expect(encodeKey(press, true)).toBe(expected);
  });
});

describe('interpretKeyDown', () => {
  function interpretEvent({ altGraph = false, ...fields }) {
    const action = interpretKeyDown({
      code: '',
      keyCode: 0,
      getModifierState: name => name === 'AltGraph' && altGraph,
      ...fields,
    });
    return action.type === 'press'
      ? encodeKey(action.press, false)
      : action.type;
  }

  test.each([
    ['Ctrl+C on an iPad', { key: 'c', ctrlKey: true, keyCode: 13 }, '\x03'],
    ['Ctrl+C in Russian', { key: 'с', code: 'KeyC', ctrlKey: true }, '\x03'],
    ['Alt+B', { key: 'b', altKey: true }, '\x1bb'],
    ['Option+2 in Spanish', { key: '@', altKey: true }, '@'],
    ['AltGr as Ctrl+Alt', { key: '|', altKey: true, ctrlKey: true }, '|'],
    ['Cmd+.', { key: '.', metaKey: true }, '\x1b'],
    ['Cmd+C', { key: 'c', metaKey: true }, 'copy'],
    ['Ctrl+Shift+C', { key: 'C', ctrlKey: true, shiftKey: true }, 'copy'],
  ])('handles %s', (_name, event, expected) => {
    expect(interpretEvent(event)).toBe(expected);
  });

  test.each([
    ['a letter', { key: 'a' }],
    ['AltGr+2', { key: '@', altKey: true, altGraph: true }],
    ['Backspace', { key: 'Backspace' }],
    ['an Enter that commits a composition', { key: 'Enter', keyCode: 229 }],
    ['Cmd+V', { key: 'v', metaKey: true }],
    ['Ctrl+Shift+V', { key: 'V', ctrlKey: true, shiftKey: true }],
  ])('leaves %s to the field', (_name, event) => {
    expect(interpretEvent(event)).toBe('default');
  });
});
