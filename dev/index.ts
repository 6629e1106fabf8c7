/* eslint-disable @typescript-eslint/no-require-imports */
import { Platform } from 'react-native';

// Each side is required on demand, because the phone's native modules throw when a browser imports them.
if (Platform.OS === 'web') {
  void (require('./browser/startPreview') as typeof import('./browser/startPreview')).startPreview();
} else {
  (require('./startOnPhone') as typeof import('./startOnPhone')).startOnPhone();
}
