import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useUnconfirmedOperation } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type {
  GitActivity,
  RepositoryKey,
} from '../../services/git/createGitService';
import { Banner, useDialogs } from '../ui';

interface Props {
  repository: RepositoryKey;
  activity: GitActivity | undefined;
}

/** The progress or the outcome of the repository's latest operation. */
export function ActivityBanner({ repository, activity }: Props) {
  const { t } = useTranslation();
  const { git } = useServices();
  const { showError } = useDialogs();
  const { operation, acknowledge } = useUnconfirmedOperation(
    git.drafts,
    repository,
  );
  const dismissActivity = () => git.dismissActivity(repository);

  if (activity?.state === 'failed') {
    const mergeAction = {
      label: t('git.merge'),
      onPress: () =>
        git.runOperation(repository, { type: 'pull', strategy: 'merge' }),
    };
    const canMerge = activity.error.code === 'gitBranchesDiverged';
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={translateError(t, activity.error)}
        action={canMerge ? mergeAction : undefined}
        onDismiss={dismissActivity}
      />
    );
  }

  // Staging shows in the list itself.
  if (activity && activity.type !== 'stage' && activity.type !== 'unstage') {
    if (activity.state === 'running') {
      return (
        <Banner
          isBusy
          message={t(`git.running.${activity.type}`)}
          action={{
            label: t('git.stopWaiting'),
            onPress: activity.stopWaiting,
          }}
        />
      );
    }
    if (activity.state === 'succeeded') {
      return (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={t(`git.succeeded.${activity.type}`)}
          onDismiss={dismissActivity}
        />
      );
    }
  }

  return operation && operation !== 'query' ? (
    <Banner
      tone="warning"
      message={t(`git.unknown.${operation}`)}
      onDismiss={() => acknowledge().catch(showError)}
    />
  ) : null;
}
