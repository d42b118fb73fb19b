import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useHost } from '../../hooks/useHost';
import type { ListedSession } from '../../services/sessions/createSessionService';
import { useCloseTab } from '../terminal/useCloseTab';
import { IconButton, Row, useDialogs } from '../ui';
import { SESSION_ICONS, STATE_TONES } from './sessionAppearance';

interface Props {
  session: ListedSession;
  onOpen(session: ListedSession): void;
}

export function SessionRow({ session, onOpen }: Props) {
  const { t } = useTranslation();
  const { showError } = useDialogs();
  const closeTab = useCloseTab();
  const hostName = useHost(session.hostId)?.name ?? t('sessions.deletedHost');
  const kind = t(`sessions.kinds.${session.kind}`);
  const isTerminal = session.kind === 'terminal';
  const state =
    isTerminal && session.state === 'unread'
      ? t('sessions.newOutput')
      : t(`sessions.states.${session.state}`);
  const sessionName = t('sessions.name', { kind, host: hostName });
  const isNumberedTab = isTerminal && Number(session.title) > 0;
  const title = isNumberedTab
    ? `${kind} ${session.title}`
    : session.title || kind;
  // A host can have many open files, which differ only by name.
  const [label, detail] =
    session.kind === 'editor' ? [title, hostName] : [hostName, title];

  async function closeSession() {
    await (isTerminal
      ? closeTab(session.id)
      : session.source.closeSession?.(session.id));
  }

  return (
    <Row
      aria-label={sessionName}
      label={label}
      description={`${detail} · ${state}`}
      icon={SESSION_ICONS[session.kind]}
      tone={STATE_TONES[session.state]}
      onPress={() => onOpen(session)}
      actions={
        session.source.closeSession && (
          <IconButton
            icon={X}
            iconSize={18}
            color="secondary"
            label={t('sessions.close', { session: sessionName })}
            onPress={() => closeSession().catch(showError)}
          />
        )
      }
    />
  );
}
