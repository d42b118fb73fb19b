import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { splitLinks } from '../../utils/splitLinks';
import { useDialogs } from '../ui';
import { DetailBox } from './DetailBox';

/** Text from the server, marked as such. Its http(s) links open in the system browser. */
export function ServerMessage({ text }: { text: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices().platform;
  const { showError } = useDialogs();

  if (text.trim() === '') {
    return null;
  }
  return (
    <DetailBox label={t('connections.serverMessage')}>
      {splitLinks(text.trim()).map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            onPress={() =>
              device.openSystemBrowser(segment.text).catch(showError)
            }
            style={[styles.link, { color: colors.accent }]}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </DetailBox>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
