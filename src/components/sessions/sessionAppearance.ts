import type { LucideIcon } from 'lucide-react-native';
import Cable from 'lucide-react-native/icons/cable';
import FileCode from 'lucide-react-native/icons/file-code';
import Folder from 'lucide-react-native/icons/folder';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { SessionKind, SessionState } from '../../services/sessions/types';
import type { Tone } from '../ui';

export const SESSION_ICONS: Record<SessionKind, LucideIcon> = {
  terminal: SquareTerminal,
  files: Folder,
  editor: FileCode,
  tunnel: Cable,
  agent: Sparkles,
};

export const STATE_TONES: Record<SessionState, Tone> = {
  closed: 'neutral',
  connecting: 'warning',
  connected: 'success',
  reconnecting: 'warning',
  failed: 'danger',
  detached: 'neutral',
  working: 'success',
  needsInput: 'warning',
  unread: 'accent',
  unsaved: 'warning',
};
