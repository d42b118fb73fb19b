import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      iconSize={18}
      color="secondary"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <InputBox
      icon={Search}
      placeholder={props.label}
      enterKeyHint="search"
      actions={props.value !== '' && clearButton}
      {...props}
    />
  );
}
