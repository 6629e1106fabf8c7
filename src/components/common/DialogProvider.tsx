import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldRow } from './FieldRow';
import { Sheet } from './Sheet';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a notice that has nothing to cancel. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface ActionSheetOptions {
  title: string;
  actions: {
    label: string;
    description?: string;
    icon?: LucideIcon;
    isDestructive?: boolean;
    onPress: () => void;
  }[];
}

const DialogContext = createContext<(dialog: ReactElement | null) => void>(() => undefined);

/** Shows one confirmation or action sheet at a time. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog}
    </DialogContext>
  );
}

/** Returns a function that closes the open dialog without running any of its actions. */
export function useDismissDialog(): () => void {
  const setDialog = useContext(DialogContext);
  return useCallback(() => setDialog(null), [setDialog]);
}

/** Returns a function that asks a question and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const setDialog = useContext(DialogContext);
  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
      new Promise((resolve) => {
        const submitAnswer = (isConfirmed: boolean): void => {
          setDialog(null);
          resolve(isConfirmed);
        };
        const footer = (
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => submitAnswer(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="secondary" onPress={() => submitAnswer(false)} />
            )}
          </>
        );
        setDialog(
          <Sheet title={title} footer={footer} onClose={() => submitAnswer(false)}>
            <AppText color="textSecondary">{message}</AppText>
          </Sheet>,
        );
      }),
    [setDialog],
  );
}

/** Returns a function that shows a list of actions. The sheet closes before the chosen one runs. */
export function useActionSheet(): (options: ActionSheetOptions) => void {
  const setDialog = useContext(DialogContext);
  return useCallback(
    ({ title, actions }) =>
      setDialog(
        <Sheet title={title} onClose={() => setDialog(null)}>
          {actions.map(({ onPress, ...rowProps }) => (
            <FieldRow
              key={rowProps.label}
              {...rowProps}
              onPress={() => {
                setDialog(null);
                onPress();
              }}
            />
          ))}
        </Sheet>,
      ),
    [setDialog],
  );
}
