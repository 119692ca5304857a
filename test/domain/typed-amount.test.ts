import * as fc from 'fast-check';

import { formatTypedAmount, parseTypedAmount } from '@/domain/typed-amount';

describe('parseTypedAmount with a decimal point', () => {
  test.each([
    ['5000', 5000],
    ['0', 0],
    ['1.12', 1.12],
    ['.5', 0.5],
    ['12.', 12],
    ['1,250.50', 1250.5],
    ['12,50,000', 1_250_000],
    ['1’250', 1250],
    [' 1\u202f250\u200b ', 1250],
    ['١٢٫٥', 12.5],
  ])('reads %j as %d', (text, expectedAmount) => {
    expect(parseTypedAmount(text, '.')).toBe(expectedAmount);
  });

  test.each([
    '1,12',
    '1.125',
    '0,125',
    '1.250,50',
    '1 12',
    '1.2.3',
    '1e3',
    '0x10',
    '-5',
    '5k',
    '.',
    '',
  ])('rejects %j', (text) => {
    expect(parseTypedAmount(text, '.')).toBeUndefined();
  });
});

describe('parseTypedAmount with a decimal comma', () => {
  test.each([
    ['1,12', 1.12],
    ['1.12', 1.12],
    ['1.250', 1250],
    ['1.250.000,5', 1_250_000.5],
    ['1 250,50', 1250.5],
  ])('reads %j as %d', (text, expectedAmount) => {
    expect(parseTypedAmount(text, ',')).toBe(expectedAmount);
  });

  test.each(['1,125', '1,250.50', '0.125', '1.25.000', '1.2500', ','])('rejects %j', (text) => {
    expect(parseTypedAmount(text, ',')).toBeUndefined();
  });
});

test('parses every formatted amount back to itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99_999_999_999 }),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        const amount = hundredths / 100;
        expect(parseTypedAmount(formatTypedAmount(amount, separator), separator)).toBe(amount);
      },
    ),
    { seed: 1 },
  );
});
