import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { joinPath, splitPath } from '../../utils/remotePath';
import { AppText, Touchable } from '../ui';

interface Props {
  path: string;
  onOpenPath(path: string): void;
}

export function Breadcrumbs({ path, onOpenPath }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const names = ['/', ...splitPath(path)];
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="navigation"
      aria-label={t('files.path')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {names.map((name, index) => {
        const isCurrent = index === names.length - 1;
        return (
          <Fragment key={index}>
            {index > 0 && <ChevronRight size={14} color={colors.secondary} />}
            <Touchable
              aria-label={index === 0 ? t('files.rootDirectory') : name}
              onPress={() => onOpenPath(joinPath(...names.slice(0, index + 1)))}
              style={styles.segment}
            >
              <AppText
                monospace
                variant="footnote"
                bold={isCurrent}
                color={isCurrent ? 'text' : 'secondary'}
              >
                {name}
              </AppText>
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', paddingHorizontal: spacing.sm },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
