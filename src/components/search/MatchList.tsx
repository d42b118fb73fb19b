import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createExcerpt } from '../../services/search/createExcerpt';
import type { SearchMatch, SearchRequest } from '../../services/search/types';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';

interface Props {
  request: SearchRequest;
  matches: SearchMatch[];
  onOpen(match: SearchMatch): void;
}

function MatchRow({
  request,
  match,
  onOpen,
}: Omit<Props, 'matches'> & { match: SearchMatch }) {
  const { colors } = useTheme();
  const location = `${match.path}:${match.line}`;
  const excerpt = createExcerpt(match.text, request);
  return (
    <Touchable
      aria-label={location}
      accessibilityHint={excerpt.before + excerpt.match + excerpt.after}
      onPress={() => onOpen(match)}
      style={[styles.row, { borderColor: colors.hairline }]}
    >
      <AppText
        monospace
        variant="footnote"
        color="secondary"
        numberOfLines={1}
        ellipsizeMode="head"
      >
        {location}
      </AppText>
      <AppText monospace variant="footnote" numberOfLines={2}>
        {excerpt.before}
        <AppText
          bold
          monospace
          variant="footnote"
          color="accent"
          style={{ backgroundColor: colors.accentTint }}
        >
          {excerpt.match}
        </AppText>
        {excerpt.after}
      </AppText>
    </Touchable>
  );
}

export function MatchList({ matches, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="group"
      aria-label={t('search.results')}
      style={[styles.list, { backgroundColor: colors.card }]}
    >
      <FlashList
        data={matches}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <MatchRow {...rowProps} match={item} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
