import { Row, type RowProps } from './Row';
import { ToggleIndicator, type ToggleProps } from './Toggle';

type Props = ToggleProps & Pick<RowProps, 'description' | 'icon'>;

export function SwitchRow({ isChecked, onChange, ...rowProps }: Props) {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      accessory={<ToggleIndicator isChecked={isChecked} />}
    />
  );
}
