import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useApp, useData, useIsPremium } from '../../hooks/useApp';
import { DARK_COLORS, LIGHT_COLORS } from '../../styles/colors';
import { ColorSchemeContext } from '../../styles/theme';

/** Dark mode needs premium. After a lapse the setting stays stored and the app is light. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { services } = useApp();
  const isPremium = useIsPremium();
  const isDark = useData((data) => data.settings.darkMode) && isPremium;
  const scheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    services.setNativeColorScheme(scheme);
    void setBackgroundColorAsync((isDark ? DARK_COLORS : LIGHT_COLORS).background);
  }, [isDark, scheme, services]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
