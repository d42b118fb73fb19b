import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { AppText, Banner, Button, Sheet } from '../ui';

export function UnreadableRecordsBanner() {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { unreadableRecords: records, dismissedCount } = useStore(
    storage.store,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  if (records.length === dismissedCount) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('hosts.unreadable.summary', { count: records.length })}
        action={{
          label: t('hosts.unreadable.details'),
          onPress: () => setIsSheetOpen(true),
        }}
        onDismiss={storage.dismissUnreadableRecords}
      />
      {isSheetOpen && (
        <Sheet
          title={t('hosts.unreadable.title')}
          message={t('hosts.unreadable.message')}
          onDismiss={closeSheet}
          footer={
            <Button
              variant="secondary"
              label={t('common.close')}
              onPress={closeSheet}
            />
          }
        >
          {records.map(({ storageKey, reason }) => (
            <View key={storageKey}>
              <AppText monospace selectable variant="footnote">
                {storageKey}
              </AppText>
              <AppText variant="footnote" color="secondary">
                {t(`hosts.unreadable.${reason}`)}
              </AppText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
