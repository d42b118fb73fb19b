import Layers from 'lucide-react-native/icons/layers';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Touchable } from '../components/ui';
import { useOpenSessions } from '../hooks/useOpenSessions';
import { radii, spacing, useTheme } from '../theme';
import type { HomeTab } from './routeParams';

const TABS = [
  { tab: 'hosts', Icon: Server },
  { tab: 'sessions', Icon: Layers },
  { tab: 'settings', Icon: Settings },
] as const;

export function TabBar({
  activeTab,
  onSelect,
}: {
  activeTab: HomeTab;
  onSelect(tab: HomeTab): void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sessionCount = useOpenSessions().length;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(({ tab, Icon }) => {
        const color = tab === activeTab ? 'accent' : 'secondary';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(`${tab}.title`)}
            aria-selected={tab === activeTab}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <Icon size={22} color={colors[color]} />
            <AppText
              bold
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`${tab}.title`)}
            </AppText>
            {tab === 'sessions' && sessionCount > 0 && (
              <View
                style={[styles.badge, { backgroundColor: colors.accentFill }]}
              >
                <AppText
                  bold
                  variant="caption"
                  color="onAccent"
                  allowFontScaling={false}
                >
                  {sessionCount}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 16,
    alignItems: 'center',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
