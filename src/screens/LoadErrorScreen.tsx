import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useApp } from '../hooks/useApp';
import { loadData } from '../stores/loadActions';

export function LoadErrorScreen(): ReactElement {
  const app = useApp();
  return (
    <Screen isScrollable>
      <EmptyState
        icon={DatabaseZap}
        title="Couldn't open your wardrobe"
        message="Nothing has been changed or deleted. Check that your phone has free space, then try again."
      >
        <Button label="Retry" onPress={() => loadData(app)} />
      </EmptyState>
    </Screen>
  );
}
