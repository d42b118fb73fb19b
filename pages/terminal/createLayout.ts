import { FitAddon } from '@xterm/addon-fit';
import type { Terminal } from '@xterm/xterm';
import type { PageAppearance } from '../../src/terminal/pageProtocol';
import { createFlagReporter, postEvent } from './pageEvents';

/** The keyboard's animation resizes the page on every frame, and each resize makes a program redraw. */
const RESIZE_DEBOUNCE_MS = 60;

/** Keeps the grid the size of `container`, and reports its size and scroll position. */
export function createLayout(terminal: Terminal, container: HTMLElement) {
  const fitAddon = new FitAddon();
  terminal.loadAddon(fitAddon);
  const reportIsAtEnd = createFlagReporter('isAtEnd');
  let isReady = false;
  let isPageVisible = true;
  let resizeTimer: number | undefined;

  function fitGrid(): void {
    // A page that is not laid out keeps its grid, so that its program is not resized to nothing.
    if (
      isPageVisible &&
      container.clientWidth > 0 &&
      container.clientHeight > 0
    ) {
      fitAddon.fit();
    }
  }

  new ResizeObserver(() => {
    clearTimeout(resizeTimer);
    resizeTimer = window.setTimeout(fitGrid, RESIZE_DEBOUNCE_MS);
  }).observe(container);

  terminal.onResize(({ cols, rows }) => {
    if (isReady) {
      postEvent({ type: 'resize', columns: cols, rows });
    }
  });
  terminal.onRender(() => {
    const { viewportY, baseY } = terminal.buffer.active;
    reportIsAtEnd(viewportY === baseY);
  });

  function applyAppearance(appearance: PageAppearance): void {
    const { theme, fontFamily, fontSize } = appearance;
    const { style } = document.documentElement;
    style.setProperty('--background', theme.background);
    style.setProperty('--foreground', theme.foreground);
    style.setProperty('--accent', appearance.accentColor);
    style.font = `${fontSize}px ${fontFamily}`;
    terminal.textarea?.setAttribute('aria-label', appearance.inputLabel);
    terminal.options = {
      theme,
      fontFamily,
      fontSize,
      minimumContrastRatio: appearance.minimumContrastRatio,
      screenReaderMode: appearance.isScreenReaderEnabled,
    };
    fitGrid();

    if (!isReady) {
      isReady = true;
      postEvent({ type: 'ready', columns: terminal.cols, rows: terminal.rows });
    }
  }

  function setVisible(isVisible: boolean): void {
    isPageVisible = isVisible;
    fitGrid();
  }

  function holdSize(columns: number, rows: number): void {
    isPageVisible = false;
    terminal.resize(columns, rows);
  }

  return { applyAppearance, setVisible, holdSize };
}
