import { getMonthStart, getMonthWeeks, getWeekdayLabels } from './calendarMonth';

it.each([
  [1, 4],
  [0, 5],
])('with firstWeekday %i puts Friday 1 January 2027 in column %i', (firstWeekday, expectedIndex) => {
  expect(getMonthWeeks('2027-01-12', firstWeekday)[0].indexOf('2027-01-01')).toBe(expectedIndex);
});

it('includes the leap day', () => {
  expect(getMonthWeeks('2028-02-01', 1).flat().filter(Boolean)).toHaveLength(29);
});

it('does not skip February when moving on from 31 January', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

it('starts the weekday labels at firstWeekday', () => {
  expect(getWeekdayLabels(6)).toEqual(['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
});
