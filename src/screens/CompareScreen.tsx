import { useQuery } from '@tanstack/react-query';
import Equal from 'lucide-react-native/icons/equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DiffView } from '../components/diff/DiffView';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../components/ui';
import { useServices } from '../hooks/useServices';
import { compareWithServer } from '../services/editor/compareWithServer';
import { spacing } from '../theme';
import { getBaseName } from '../utils/remotePath';

/** The differences behind a tab's save conflict. */
export function CompareScreen({
  tabId,
  isFocused,
  onBack,
}: {
  tabId: string;
  isFocused: boolean;
  onBack(): void;
}) {
  const { t } = useTranslation();
  const { editor } = useServices();
  const [file] = useState(() => editor.getFile(tabId));
  const [conflict] = useState(file.tab.conflict);
  const { data: lines, error } = useQuery({
    queryKey: ['compare', tabId],
    queryFn: () =>
      compareWithServer(
        file.requireContent(),
        conflict?.remote?.data ?? new Uint8Array(),
      ),
    gcTime: 0,
    structuralSharing: false,
  });

  // The editor can resolve the conflict or close the tab while this screen is covered.
  const isConflictOpen = useStore(editor.store, ({ tabs }) =>
    tabs.some(tab => tab.id === tabId && tab.conflict === conflict),
  );
  const leaveScreen = useEffectEvent(onBack);
  useEffect(() => {
    if (isFocused && !isConflictOpen) {
      leaveScreen();
    }
  }, [isFocused, isConflictOpen]);

  function renderDifferences() {
    if (error) {
      return (
        <ErrorState title={t('editor.conflict.compareFailed')} error={error} />
      );
    }
    if (!lines) {
      return <LoadingState />;
    }
    return lines.length > 0 ? (
      <DiffView lines={lines} />
    ) : (
      <EmptyState
        icon={Equal}
        title={t('editor.conflict.sameTitle')}
        message={t('editor.conflict.sameMessage')}
      />
    );
  }

  const renderChoice = (
    label: string,
    variant: 'primary' | 'secondary',
    resolveConflict: () => Promise<void>,
  ) => (
    <Button
      label={label}
      variant={variant}
      style={styles.choice}
      disabled={!isConflictOpen}
      onPress={resolveConflict}
    />
  );

  return (
    <Screen
      title={t('editor.conflict.compare')}
      subtitle={getBaseName(file.tab.path)}
      onBack={onBack}
      banner={<Banner message={t('editor.conflict.legend')} />}
    >
      {renderDifferences()}
      <View style={styles.choices}>
        {renderChoice(t('editor.reload'), 'secondary', () => file.reload())}
        {renderChoice(t('editor.conflict.overwrite'), 'primary', () =>
          file.save(conflict),
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  choice: { flex: 1 },
});
