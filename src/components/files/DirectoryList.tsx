import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Directory } from '../../hooks/useDirectory';
import type { DirectoryEntry } from '../../platform/remote/fileSystem';
import { ErrorState, LoadingState } from '../ui';
import { EntryRow } from './EntryRow';

interface Props {
  directory: Directory;
  emptyState: ReactNode;
  onOpen(entry: DirectoryEntry): void;
  onShowActions?(entry: DirectoryEntry): void;
}

export function DirectoryList({ directory, emptyState, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { path, entries, error, reload } = directory;
  const refresh = useMutation({ mutationFn: reload });

  if (error && !entries?.length) {
    return (
      <ErrorState
        title={t('files.listFailed')}
        error={error}
        onRetry={reload}
      />
    );
  }
  if (!entries) {
    return <LoadingState />;
  }
  if (entries.length === 0) {
    return emptyState;
  }
  return (
    <FlashList
      key={path}
      data={entries}
      keyExtractor={entry => entry.name}
      renderItem={({ item }) => <EntryRow entry={item} {...rowProps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      refreshing={refresh.isPending}
      onRefresh={refresh.mutate}
    />
  );
}
