html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
  -webkit-touch-callout: none;
}

/* Only 5 of the scrollbar's 14 px are on screen. Narrowing it through `overviewRuler` would force a layout per line of output. */
.terminal-container {
  position: fixed;
  inset: 4px -9px 2px 5px;
  clip-path: inset(0 0 0 -5px);
}

.xterm .xterm-viewport {
  overflow: hidden;
  background: none;
}

/* iOS draws a caret even in a transparent field, and ignores typing in one that cannot be selected. */
.xterm .xterm-helper-textarea {
  caret-color: transparent;
  user-select: text;
  white-space: pre;
}

.echo-overlay > * {
  position: absolute;
  z-index: 8;
  color: var(--foreground);
  background: var(--background);
  white-space: pre;
  pointer-events: none;
}

.echo-overlay .predicted,
.echo-overlay .preedit {
  box-shadow: inset 0 -1px var(--accent);
}

.echo-overlay .cursor {
  color: var(--background);
  background: var(--accent);
}

/* A 44-point target around a 20-point drop, whose tip is at the element's position. */
.selection-handle {
  --scale-x: 1;
  --scale-y: 1;
  position: absolute;
  z-index: 12;
  width: 44px;
  height: 44px;
  margin: -4px 0 0 -4px;
  transform: scale(var(--scale-x), var(--scale-y));
  transform-origin: 4px 4px;
}

.selection-handle.leftward {
  --scale-x: -1;
}

.selection-handle.above {
  --scale-y: -1;
}

.selection-handle::after {
  content: '';
  position: absolute;
  inset: 4px 20px 20px 4px;
  border-radius: 0 50% 50%;
  background: var(--accent);
}
