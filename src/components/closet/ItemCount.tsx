import type { ReactElement } from 'react';

import { FREE_ITEM_LIMIT } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useIsPremium } from '../../hooks/useApp';
import { AppText } from '../common/AppText';

export function ItemCount({ itemCount }: { itemCount: number }): ReactElement {
  const isPremium = useIsPremium();
  return (
    <AppText
      color="textSecondary"
      maxFontSizeMultiplier={1.4}
      aria-label={isPremium ? undefined : `${itemCount} of ${FREE_ITEM_LIMIT} free items`}
    >
      {isPremium ? formatCount(itemCount, 'item') : `${itemCount}/${FREE_ITEM_LIMIT}`}
    </AppText>
  );
}
