import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/**
 * Draws overlays above `children` and hides `children` from screen readers meanwhile.
 * A portal replaces native modals, which iOS cannot present while another one or the photo picker is in transition.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        {/* A flattened view would reparent the whole native stack each time `aria-hidden` changes. */}
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/** Registers the calling component as an open overlay for as long as it is mounted. */
export function useOverlay(onClose: () => void): void {
  const setOverlayCount = useContext(OverlayCountContext);
  useBackButton(true, onClose);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
