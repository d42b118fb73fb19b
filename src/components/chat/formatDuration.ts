import type { TFunction } from 'i18next';

export function formatDuration(t: TFunction, totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = Math.floor(totalSeconds % 60);
  return minutes > 0
    ? t('chat.duration.minutes', { minutes, seconds })
    : t('chat.duration.seconds', { seconds });
}
