import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthWeeks, getWeekdayLabels } from '../../domain/calendarMonth';
import { useApp, useSession } from '../../hooks/useApp';
import { SPACING } from '../../styles/metrics';
import type { LocalDate } from '../../types/calendar';
import { AppText } from '../common/AppText';
import { DayCell } from './DayCell';

interface MonthGridProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The month that contains `selectedDate`. */
export function MonthGrid({ selectedDate, onSelect }: MonthGridProps): ReactElement {
  const { firstWeekday } = useApp().services.locale;
  const today = useSession((session) => session.today);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {getWeekdayLabels(firstWeekday).map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.day}
          >
            {label}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(selectedDate, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekdayIndex) => (
            <View key={date ?? weekdayIndex} style={styles.day}>
              {date !== null && (
                <DayCell
                  date={date}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs, marginHorizontal: -SPACING.xs },
  week: { flexDirection: 'row' },
  day: { flex: 1, paddingHorizontal: 2 },
});
