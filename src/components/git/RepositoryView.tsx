import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type {
  GitChange,
  GitOperation,
  GitStatus,
} from '../../services/git/types';
import { radii, spacing } from '../../theme';
import { Banner } from '../ui';
import { ActivityBanner } from './ActivityBanner';
import { BranchCard } from './BranchCard';
import { ChangeList, type ChangeListRef } from './ChangeList';
import { CommitBox } from './CommitBox';

interface Props {
  hostId: string;
  status: GitStatus;
  onRefresh(): void;
  onOpenChange(change: GitChange): void;
}

export function RepositoryView({
  hostId,
  status,
  onRefresh,
  onOpenChange,
}: Props) {
  const { t } = useTranslation();
  const { git } = useServices();
  const listRef = useRef<ChangeListRef>(null);
  const commitBoxOffsetRef = useRef(0);
  const subject = status.rootDirectory;
  const repository = { hostId, subject };
  const activity = useStore(git.store, () => git.getActivity(repository));
  const controls = {
    isBusy: activity?.state === 'running',
    onRun: (operation: GitOperation) => git.runOperation(repository, operation),
  };

  // An operation can have started before this screen was opened.
  useEffect(
    () =>
      git.store.subscribe(() => {
        if (git.getActivity({ hostId, subject })?.state !== 'running') {
          onRefresh();
        }
      }),
    [git, hostId, subject, onRefresh],
  );

  function scrollToCommitBox() {
    listRef.current?.scrollToOffset({
      offset: commitBoxOffsetRef.current,
      animated: true,
    });
  }

  return (
    <>
      <ScrollView style={styles.activity}>
        <ActivityBanner repository={repository} activity={activity} />
      </ScrollView>
      <ChangeList
        ref={listRef}
        changes={status.changes}
        onOpen={onOpenChange}
        onRun={controls.onRun}
        header={
          <View style={styles.header}>
            <BranchCard {...controls} status={status} />
            <View
              onLayout={event => {
                commitBoxOffsetRef.current = event.nativeEvent.layout.y;
              }}
            >
              <CommitBox
                {...controls}
                repository={repository}
                onKeyboardShow={scrollToCommitBox}
              />
            </View>
            {status.isTruncated && (
              <Banner rounded tone="warning" message={t('git.truncated')} />
            )}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  activity: {
    flexGrow: 0,
    maxHeight: '40%',
    marginHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  header: { gap: spacing.md, paddingTop: spacing.sm },
});
