import { formatValue } from '../../app/utils/formatNumbers';

test.each([
  [12480.4, 'USD', 'standard', '$12,480'],
  [66.5, 'USD', 'standard', '$66.50'],
  [-3, 'USD', 'standard', '−$3'],
  [-0.001, 'USD', 'standard', '$0'],
  [12480.499999999998, 'USD', 'standard', '$12,481'],
  [12_345_678_900, 'VND', 'standard', '₫12,345,678,900'],
  [12_345_678_900, 'VND', 'compact', '₫12.3B'],
  [16_420, 'USD', 'compact', '$16.4K'],
  [9412, 'EUR', 'compact', '€9,412'],
  [2318, 'USD', 'tiny', '$2.3K'],
  [458.4, 'USD', 'exact', '$458.40'],
  [458.4, 'JPY', 'exact', '¥458'],
  [null, 'USD', 'standard', '–'],
])('%d %s at %s precision is %s', (value, currency, precision, expectedText) => {
  expect(formatValue(value, { unit: 'money', currency, precision })).toBe(expectedText);
});
