import { countDaysBetween } from './dates';

test('counts a day across midnight', () => {
  expect(countDaysBetween(new Date(2027, 0, 4, 23, 59), new Date(2027, 0, 5, 0, 1))).toBe(1);
});

test('counts no day within one date', () => {
  expect(countDaysBetween(new Date(2027, 0, 4, 0, 1), new Date(2027, 0, 4, 23, 59))).toBe(0);
});
