import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../ui';
import { PassphraseForm, type PassphraseMode } from './PassphraseForm';

export function PassphraseSection({
  initialMode,
}: {
  initialMode: PassphraseMode;
}) {
  const { t } = useTranslation();
  const [isResetting, setIsResetting] = useState(false);
  const mode = isResetting ? 'reset' : initialMode;
  return (
    <Section padded title={t('sync.encryption')}>
      <PassphraseForm key={mode} mode={mode} />
      {initialMode !== 'create' && (
        <Button
          variant="plain"
          label={isResetting ? t('common.cancel') : t('sync.forgotPassphrase')}
          onPress={() => setIsResetting(!isResetting)}
        />
      )}
    </Section>
  );
}
