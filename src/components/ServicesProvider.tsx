import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createServices } from '../createServices';
import { ServicesContext } from '../hooks/useServices';
import type { Platform } from '../platform/Platform';
import { useTheme } from '../theme';
import { ErrorState } from './ui';

/** Renders its children once the stored data has loaded. */
export function ServicesProvider({
  platform,
  children,
}: {
  platform: Platform;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    data: services,
    error,
    refetch,
  } = useQuery({
    queryKey: ['services'],
    queryFn: () => createServices(platform),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (services) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  return (
    <View style={[styles.container, { backgroundColor: colors.page }]}>
      {error && (
        <ErrorState
          title={t('common.startFailed')}
          error={error}
          onRetry={refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
