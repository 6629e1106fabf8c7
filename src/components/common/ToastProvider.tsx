import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BUTTON_HEIGHT,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4500;
/** Keeps the toast below the header's buttons. */
const HEADER_CLEARANCE = 64;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, action?: Toast['action']) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const runToastAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(MOTION_DURATION_MS)}
          pointerEvents={toast.action ? 'auto' : 'none'}
          style={[styles.toast, { top: insets.top + HEADER_CLEARANCE }]}
        >
          <AppText color="background" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={runToastAction} style={styles.action}>
              <AppText variant="button" color="background">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
