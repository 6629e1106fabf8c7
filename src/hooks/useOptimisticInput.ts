import { startTransition, useCallback, useOptimistic } from 'react';

/**
 * Lets a control show a new value at once, while the owner of `value` updates at low priority.
 * When `onChange` returns a promise, the new value shows until it settles.
 */
export function useOptimisticInput<Value>(
  value: Value,
  onChange: (value: Value) => unknown,
): [shownValue: Value, changeValue: (value: Value) => void] {
  const [shownValue, setShownValue] = useOptimistic(value);
  const changeValue = useCallback(
    (newValue: Value): void =>
      startTransition(() => {
        setShownValue(newValue);
        const result = onChange(newValue);
        return result instanceof Promise ? result : undefined;
      }),
    [onChange, setShownValue],
  );
  return [shownValue, changeValue];
}
