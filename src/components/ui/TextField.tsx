import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  actions,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      iconSize={18}
      color="secondary"
      label={isRevealed ? t('common.hideText') : t('common.showText')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        {...inputProps}
        label={label}
        isInvalid={!!error}
        secureTextEntry={secureTextEntry && !isRevealed}
        actions={secureTextEntry ? revealButton : actions}
      />
    </Field>
  );
}
