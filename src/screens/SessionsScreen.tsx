import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { SessionRow } from '../components/sessions/SessionRow';
import { EmptyState, Screen, Section } from '../components/ui';
import { useOpenSessions } from '../hooks/useOpenSessions';
import type { ListedSession } from '../services/sessions/createSessionService';
import type { SessionKind } from '../services/sessions/types';

const KIND_ORDER: SessionKind[] = [
  'terminal',
  'agent',
  'editor',
  'files',
  'tunnel',
];

interface Props {
  onOpenSession(session: ListedSession): void;
  onShowHosts(): void;
}

export function SessionsScreen({ onOpenSession, onShowHosts }: Props) {
  const { t } = useTranslation();
  const sessions = useOpenSessions();
  const openKinds = KIND_ORDER.filter(kind =>
    sessions.some(session => session.kind === kind),
  );

  return (
    <Screen title={t('sessions.title')} scrollable={sessions.length > 0}>
      {sessions.length === 0 && (
        <EmptyState
          icon={Layers}
          title={t('sessions.emptyTitle')}
          message={t('sessions.emptyMessage')}
          action={{ label: t('sessions.chooseHost'), onPress: onShowHosts }}
        />
      )}
      {openKinds.map(kind => (
        <Section key={kind} title={t(`sessions.headings.${kind}`)}>
          {sessions
            .filter(session => session.kind === kind)
            .map(session => (
              <SessionRow
                key={session.id}
                session={session}
                onOpen={onOpenSession}
              />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
