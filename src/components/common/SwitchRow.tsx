import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColors } from '../../styles/theme';
import { FieldRow, type FieldRowProps } from './FieldRow';

interface SwitchRowProps extends Pick<FieldRowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <FieldRow {...rowProps}>
      <Switch
        // `Switch` passes its props straight to a native view, which ignores `aria-label`.
        accessibilityLabel={rowProps.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.borderStrong, true: colors.accent }}
        thumbColor="#FFFFFF"
      />
    </FieldRow>
  );
}
