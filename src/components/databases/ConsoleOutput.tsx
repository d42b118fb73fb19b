import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useUnconfirmedOperation } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import { MAX_RESULT_ROWS } from '../../platform/remote/database';
import type { QueryConsole } from '../../services/databases/QueryConsole';
import { Banner, EmptyState, LoadingState, useDialogs } from '../ui';
import { ResultView } from './ResultView';

export function ConsoleOutput({
  queryConsole,
}: {
  queryConsole: QueryConsole;
}) {
  const { t } = useTranslation();
  const { showError } = useDialogs();
  const { activity, results, error, isInTransaction, lostState } = useStore(
    queryConsole.store,
  );
  const unconfirmed = useUnconfirmedOperation(
    useServices().databases.drafts,
    queryConsole.draftKey,
  );

  if (activity !== 'idle') {
    return <LoadingState message={t(`databases.activities.${activity}`)} />;
  }
  const hasResults = results.length > 0;
  return (
    <>
      <ScrollView style={[styles.notices, hasResults && styles.aboveResults]}>
        {unconfirmed.operation && (
          <Banner
            tone="warning"
            icon={CircleAlert}
            message={t('errors.queryOutcomeUnknown')}
            onDismiss={() => unconfirmed.acknowledge().catch(showError)}
          />
        )}
        {error && error.code !== 'queryOutcomeUnknown' && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={translateError(t, error)}
          />
        )}
        {error && hasResults && (
          <Banner
            message={t('databases.partialRun', { count: results.length })}
          />
        )}
        {lostState && (
          <Banner
            tone={lostState === 'transaction' ? 'warning' : 'neutral'}
            message={t(`databases.lostState.${lostState}`)}
          />
        )}
        {isInTransaction && (
          <Banner tone="warning" message={t('databases.inTransaction')} />
        )}
      </ScrollView>
      {hasResults && <ResultView results={results} />}
      {!hasResults && !error && (
        <EmptyState
          icon={Table}
          title={t('databases.idleTitle')}
          message={t('databases.idleMessage', { count: MAX_RESULT_ROWS })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0 },
  aboveResults: { maxHeight: '35%' },
});
