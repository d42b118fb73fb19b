import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { EmptyState } from './EmptyState';

interface Props {
  /** What failed, such as "Could not open this folder". */
  title: string;
  error: unknown;
  onRetry?(): void;
}

export function ErrorState({ title, error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={translateError(t, error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
