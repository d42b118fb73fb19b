import type { ReactNode } from 'react';

interface Props {
  isVisible: boolean;
  onBack(): void;
  onOpenUrl(url: string): void;
  /** Drawn above the key row for the active tab. */
  renderAccessory(tabId: string): ReactNode;
}

export function TerminalScreen(_props: Props) {
  return null;
}
