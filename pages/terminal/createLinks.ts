import { WebLinksAddon } from '@xterm/addon-web-links';
import type { Terminal } from '@xterm/xterm';
import type { Grid, Point } from './createGrid';
import { postEvent } from './pageEvents';

/** Reports http(s) links, both in plain text and from OSC 8, when they are clicked or tapped. */
export function createLinks(terminal: Terminal, grid: Grid) {
  let activationCount = 0;

  function reportLink(_event: MouseEvent, url: string): void {
    activationCount += 1;
    postEvent({ type: 'openLink', url });
  }

  terminal.loadAddon(new WebLinksAddon(reportLink));
  terminal.options.linkHandler = { activate: reportLink };

  /** Returns whether there was a link at `point`. xterm.js finds links only under a mouse pointer. */
  function activateLinkAt(point: Point): boolean {
    const previousCount = activationCount;
    // xterm.js caches the links of the hovered row, so the pointer comes from another row.
    const { top, bottom } = grid.element.getBoundingClientRect();
    const clientY = point.clientY > (top + bottom) / 2 ? top : bottom;
    grid.element.dispatchEvent(new MouseEvent('mousemove', { clientY }));
    for (const type of ['mousemove', 'mousedown', 'mouseup', 'mouseleave']) {
      grid.element.dispatchEvent(new MouseEvent(type, point));
    }
    return activationCount > previousCount;
  }

  return { activateLinkAt };
}
