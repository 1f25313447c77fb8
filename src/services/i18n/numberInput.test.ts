import { createLocalizer } from './localizer';
import { formatNumberInput, parseNumberInput } from './numberInput';

const METRIC = createLocalizer('en', 'MILLIMETRES');
const IMPERIAL = createLocalizer('en', 'FEET_AND_INCHES');

test.each([
  ['length', '1250,5', 1250.5],
  ['allowance', '0', 0],
  ['quantity', '9999', 9999],
  ['angle', '-29,202', -29.202],
  ['price', '1.15', 1.15],
])('accepts the %s "%s"', (kind, text, expected) => {
  expect(parseNumberInput(text, kind, METRIC).value).toBe(expected);
});

test.each([
  ['length', '', 'Enter a value'],
  ['length', '1.250', 'Write 1250 or 1.25'],
  ['length', 'abc', 'Enter a number, such as 1250.5'],
  ['length', '0', 'Enter more than 0'],
  ['length', '1000001', 'Enter 1000000 at most'],
  ['allowance', '-1', 'Enter 0 or more'],
  ['quantity', '10000', 'Enter a whole number from 1 to 9999'],
  ['quantity', '2.5', 'Enter a whole number from 1 to 9999'],
  ['angle', '90', 'Enter an angle between -90° and 90°; 0 is square'],
])('answers the %s "%s" with "%s"', (kind, text, expected) => {
  expect(parseNumberInput(text, kind, METRIC).errorMessage).toBe(expected);
});

test.each([
  ['length', `12' 6`, 3810],
  ['weightPerLength', '26', 38.69],
  ['price', '0.5', 1.1],
])('converts the imperial %s "%s" to the stored unit', (kind, text, expected) => {
  expect(parseNumberInput(text, kind, IMPERIAL).value).toBeCloseTo(expected, 2);
});

test('formats three decimals so that they read back unambiguously', () => {
  const text = formatNumberInput(701.675, 'length', METRIC);
  expect(parseNumberInput(text, 'length', METRIC).value).toBe(701.675);
});
