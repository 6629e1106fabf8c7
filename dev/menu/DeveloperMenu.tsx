import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState, type ReactElement } from 'react';

import { useConfirm } from '../../src/components/common/DialogProvider';
import { Icon } from '../../src/components/common/Icon';
import { Sheet } from '../../src/components/common/Sheet';
import { Touchable } from '../../src/components/common/Touchable';
import { updateSettings } from '../../src/stores/settingsActions';
import { RADIUS, SPACING } from '../../src/styles/metrics';
import { createThemedStyles } from '../../src/styles/theme';
import { loadDemoCloset } from '../demo/demoCloset';
import type { DevEnvironment } from '../devEnvironment';
import { DeveloperControls } from './DeveloperControls';

/** A handle at the screen's edge that opens the controls. A fresh install is offered the demo closet. */
export function DeveloperMenu({ environment }: { environment: DevEnvironment }): ReactElement {
  const styles = useStyles();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const { app } = environment;

  useEffect(() => {
    const offerDemoCloset = async (): Promise<void> => {
      const isConfirmed = await confirm({
        title: 'Try a demo closet?',
        message:
          'This is a development build. Load 24 drawn garments with outfits and a wear history, or start as a new user would.',
        confirmLabel: 'Load demo closet',
        cancelLabel: 'Start empty',
      });
      if (!isConfirmed) return;
      await loadDemoCloset(app);
      await updateSettings(app, { hasCompletedOnboarding: true });
    };
    if (!app.data.getState().settings.hasCompletedOnboarding) void offerDemoCloset();
  }, [app, confirm]);

  return (
    <>
      <Touchable
        aria-label="Developer menu"
        hitSlop={SPACING.md}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon icon={Wrench} size={12} color="background" />
      </Touchable>
      {isOpen && (
        <Sheet title="Developer menu" onClose={() => setIsOpen(false)}>
          <DeveloperControls environment={environment} onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '50%',
    left: 0,
    paddingHorizontal: 2,
    paddingVertical: SPACING.lg,
    borderTopRightRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
    backgroundColor: colors.borderStrong,
  },
}));
