import { SerializeAddon } from '@xterm/addon-serialize';
import type { Terminal } from '@xterm/xterm';

const CURSOR_VISIBLE_MODE = 25;
const SGR_MOUSE_MODE = 1006;

/** Adds the two modes that the serialize addon omits and full-screen programs rely on. */
export function createSnapshotSerializer(terminal: Terminal): () => string {
  const addon = new SerializeAddon();
  terminal.loadAddon(addon);

  const modeSequences = new Map<number, string>();
  for (const final of ['h', 'l']) {
    terminal.parser.registerCsiHandler({ prefix: '?', final }, modes => {
      for (const mode of modes) {
        if (mode === CURSOR_VISIBLE_MODE || mode === SGR_MOUSE_MODE) {
          modeSequences.set(mode, `\x1b[?${mode}${final}`);
        }
      }
      return false;
    });
  }
  terminal.parser.registerEscHandler({ final: 'c' }, () => {
    modeSequences.delete(SGR_MOUSE_MODE);
    return false;
  });
  terminal.parser.registerCsiHandler({ intermediates: '!', final: 'p' }, () => {
    modeSequences.delete(CURSOR_VISIBLE_MODE);
    return false;
  });

  return () => addon.serialize() + [...modeSequences.values()].join('');
}
