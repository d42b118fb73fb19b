import type { Terminal } from '@xterm/xterm';
import type { Grid } from '../createGrid';
import { createEchoOverlay } from './createEchoOverlay';
import { readCursorLine } from './cursorLine';
import { EchoPredictor } from './EchoPredictor';

export type LocalEcho = ReturnType<typeof createLocalEcho>;

/** Draws the text that the server has not echoed yet: predicted keys and an IME's preedit. */
export function createLocalEcho(terminal: Terminal, grid: Grid) {
  const predictor = new EchoPredictor(() => readCursorLine(terminal));
  const drawOverlay = createEchoOverlay(terminal, grid);
  let preeditText = '';
  let expiryTimer: number | undefined;

  function updateOverlay(): void {
    drawOverlay(predictor.getPrediction(), preeditText);
    clearTimeout(expiryTimer);
    const expiryTime = predictor.getExpiryTime();
    if (expiryTime !== null) {
      expiryTimer = window.setTimeout(
        suspendPrediction,
        expiryTime - performance.now(),
      );
    }
  }

  function suspendPrediction(): void {
    predictor.suspend();
    updateOverlay();
  }

  function handleInput(data: string | null): void {
    predictor.handleInput(data, performance.now());
    updateOverlay();
  }

  terminal.onResize(suspendPrediction);
  // The overlay follows the cursor when the user scrolls.
  terminal.onRender(updateOverlay);

  return {
    handleInput,
    handlePaste: () => handleInput(null),
    handleOutput(): void {
      predictor.handleOutput(performance.now());
      updateOverlay();
    },
    reset(): void {
      predictor.reset();
      updateOverlay();
    },
    showPreedit(text: string): void {
      if (text !== preeditText) {
        preeditText = text;
        updateOverlay();
      }
    },
  };
}
