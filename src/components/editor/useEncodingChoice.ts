import { useTranslation } from 'react-i18next';
import { encodingSchema, type Encoding } from '../../services/editor/textCodec';
import { useDialogs } from '../ui';

/** Resolves to `undefined` if the sheet is dismissed. */
export function useEncodingChoice() {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  return (selectedValue: Encoding) =>
    chooseOption({
      title: t('editor.reopenWithEncoding'),
      message: t('editor.encodingMessage'),
      selectedValue,
      options: encodingSchema.options.map(value => ({
        value,
        label: value,
        description: t(`editor.encodings.${value}`),
      })),
    });
}
