import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useOptimisticInput } from '../../hooks/useOptimisticInput';
import { useColors } from '../../styles/theme';
import { FieldRow, type FieldRowProps } from './FieldRow';

interface SwitchRowProps extends Pick<FieldRowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  /** Return the save's promise, or the native switch moves back until `isOn` changes. */
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const [isShownOn, changeValue] = useOptimisticInput(isOn, onChange);
  return (
    <FieldRow {...rowProps}>
      <Switch
        // `Switch` passes its props straight to a native view, which ignores `aria-label`.
        accessibilityLabel={rowProps.label}
        value={isShownOn}
        onValueChange={changeValue}
        trackColor={{ false: colors.borderStrong, true: colors.accent }}
        thumbColor="#FFFFFF"
      />
    </FieldRow>
  );
}
