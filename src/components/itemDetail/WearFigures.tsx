import type { ReactElement } from 'react';

import { countDaysBetween } from '../../domain/dates';
import { formatPrice } from '../../domain/money';
import { getCostPerWear } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { useApp, useIsPremium, useSession } from '../../hooks/useApp';
import { useWearSummaries } from '../../hooks/useWearSummaries';
import type { LocalDate } from '../../types/calendar';
import type { Item } from '../../types/item';
import { FigureRow, type Figure } from '../common/FigureRow';

function getLastWornFigure(lastWornDate: LocalDate | undefined, today: LocalDate): Figure {
  if (!lastWornDate) return { value: 'Not yet', label: 'last worn' };
  const dayCount = countDaysBetween(lastWornDate, today);
  return dayCount > 0
    ? { value: formatCount(dayCount, 'day'), label: 'since worn' }
    : { value: 'Today', label: 'last worn' };
}

export function WearFigures({ item }: { item: Item }): ReactElement {
  const { locale } = useApp().services;
  const today = useSession((session) => session.today);
  const isPremium = useIsPremium();
  const { wearCount = 0, lastWornDate } = useWearSummaries().get(item.id) ?? {};
  const costPerWear = getCostPerWear(item.price, wearCount);

  const figures = [
    { value: String(wearCount), label: wearCount === 1 ? 'time worn' : 'times worn' },
    getLastWornFigure(lastWornDate, today),
  ];
  if (isPremium && costPerWear !== null)
    figures.push({ value: formatPrice(costPerWear, locale), label: 'per wear' });
  return <FigureRow figures={figures} />;
}
