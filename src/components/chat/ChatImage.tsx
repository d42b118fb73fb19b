import { useQuery } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Sheet, Touchable, useDialogs } from '../ui';
import { useChatView } from './ChatViewContext';

const THUMBNAIL_SIZE = 72;
/** An image's URI takes megabytes, so it leaves the cache soon after its thumbnail unmounts. */
const CACHE_DURATION_MS = 5_000;

/** A thumbnail that opens the whole image. */
export function ChatImage({
  imageName,
  number,
}: {
  imageName: string;
  number: number;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chat } = useChatView();
  const { showDialog, showError } = useDialogs();
  const {
    data: source,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['chatImage', imageName],
    queryFn: async () => ({ uri: await chat.readImageUri(imageName) }),
    staleTime: Infinity,
    gcTime: CACHE_DURATION_MS,
  });
  const label = t('chat.composer.image', { number });
  const Placeholder = isError ? ImageOff : ImageIcon;

  async function showImage() {
    const loadedSource = source ?? (await refetch({ throwOnError: true })).data;
    await showDialog<void>(close => (
      <Sheet title={label} onDismiss={close}>
        <Image
          source={loadedSource}
          resizeMode="contain"
          style={styles.preview}
        />
      </Sheet>
    ));
  }

  return (
    <Touchable
      aria-label={label}
      onPress={() => showImage().catch(showError)}
      style={[styles.thumbnail, { backgroundColor: colors.field }]}
    >
      {source ? (
        <Image
          source={source}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Placeholder size={22} color={colors.secondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  preview: { width: '100%', aspectRatio: 3 / 4 },
});
