import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { SearchState } from '../../hooks/useProjectSearch';
import { translateError } from '../../i18n/translateError';
import { joinPath } from '../../utils/remotePath';
import { Banner, EmptyState, ErrorState } from '../ui';
import { MatchList } from './MatchList';

interface Props {
  search: SearchState | null;
  onOpenFile(path: string, line: number): void;
}

function SearchSummary({ search }: { search: SearchState }) {
  const { t } = useTranslation();
  const { ending, error, matches } = search;
  if (ending === null) {
    return <Banner isBusy message={t('search.searching')} />;
  }
  if (ending === 'failed') {
    return <Banner tone="danger" message={translateError(t, error)} />;
  }
  return (
    <Banner
      tone={ending === 'complete' ? 'neutral' : 'warning'}
      message={t(`search.${ending}`, { count: matches.length })}
    />
  );
}

export function SearchResults({ search, onOpenFile }: Props) {
  const { t } = useTranslation();
  if (!search) {
    return (
      <EmptyState
        icon={Search}
        title={t('search.idleTitle')}
        message={t('search.idleMessage')}
      />
    );
  }

  const { request, directory, matches, ending, warning } = search;
  if (ending === 'failed' && matches.length === 0) {
    return <ErrorState title={t('search.failed')} error={search.error} />;
  }
  return (
    <>
      {!!warning && (
        <Banner
          tone="warning"
          message={t('search.warning', { detail: warning })}
        />
      )}
      {ending === 'complete' && matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('search.noMatchesTitle')}
          message={t('search.noMatchesMessage')}
        />
      ) : (
        <>
          <SearchSummary search={search} />
          <MatchList
            request={request}
            matches={matches}
            onOpen={({ path, line }) =>
              onOpenFile(joinPath(directory, path), line)
            }
          />
        </>
      )}
    </>
  );
}
