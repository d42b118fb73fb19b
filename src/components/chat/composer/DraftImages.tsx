import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme';
import { Touchable, useDialogs } from '../../ui';
import { ChatImage } from '../ChatImage';
import { useChatView } from '../ChatViewContext';

export function DraftImages({ imageNames }: { imageNames: string[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { chat } = useChatView();
  const { showError } = useDialogs();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {imageNames.map((imageName, index) => (
        <View key={imageName} style={styles.attachment}>
          <ChatImage imageName={imageName} number={index + 1} />
          <Touchable
            aria-label={t('chat.composer.removeImage', { number: index + 1 })}
            onPress={() => chat.removeImage(imageName).catch(showError)}
            style={styles.removeButton}
          >
            <View style={[styles.removeIcon, { backgroundColor: colors.text }]}>
              <X size={14} color={colors.page} />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: spacing.md },
  attachment: { paddingTop: spacing.md, paddingRight: spacing.md },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill },
});
