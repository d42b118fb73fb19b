import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DEFAULT_PORTS,
  protocolSchema,
} from '../../../services/hosts/hostSchema';
import { spacing } from '../../../theme';
import { countInsertedCharacters } from '../../../utils/countInsertedCharacters';
import {
  AppText,
  Field,
  FormTextField,
  Section,
  SegmentedControl,
} from '../../ui';
import type { HostForm } from './useHostForm';

const PROTOCOL_OPTIONS = protocolSchema.options.map(protocol => ({
  value: protocol,
  label: protocol.toUpperCase(),
}));

export function AddressSection({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const { control, values } = form;

  // Typed text is split on blur instead, because "user@h" is only the start of an address.
  function splitPastedAddress(text: string) {
    if (countInsertedCharacters(values.hostname, text) > 1) {
      form.splitAddress();
    }
  }

  return (
    <Section padded title={t('hosts.editor.serverSection')}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={values.hostname || t('hosts.editor.optional')}
      />
      <FormTextField
        monospace
        control={control}
        name="hostname"
        label={t('hosts.editor.host')}
        placeholder="example.com"
        hint={t('hosts.editor.hostHint')}
        inputMode="url"
        onChangeText={splitPastedAddress}
        onBlur={form.splitAddress}
      />
      <View style={styles.row}>
        <View style={styles.protocol}>
          <Field label={t('hosts.editor.protocol')}>
            <SegmentedControl
              label={t('hosts.editor.protocol')}
              options={PROTOCOL_OPTIONS}
              value={values.protocol}
              onChange={form.changeProtocol}
            />
          </Field>
        </View>
        <View style={styles.port}>
          <FormTextField
            monospace
            control={control}
            name="port"
            label={t('hosts.editor.port')}
            placeholder={String(DEFAULT_PORTS[values.protocol])}
            inputMode="numeric"
          />
        </View>
      </View>
      {values.protocol === 'ftp' && (
        <AppText variant="footnote" color="warning">
          {t('hosts.editor.ftpWarning')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  protocol: { flex: 2 },
  port: { flex: 1 },
});
