import { isSamePhone, splitPhone } from '@/domain/phone';

describe('isSamePhone', () => {
  test.each([
    ['07700 900123', '(07700) 900-123'],
    ['+44 7700 900123', '07700900123'],
    ['+44 (0)20 7946 0123', '020 7946 0123'],
    ['+44 (0)20 7946 0123', '+442079460123'],
    ['+44 7700 900123', '0044 7700 900123'],
    ['+1 415 555 0100', '(415) 555-0100'],
    ['+39 06 1234 5678', '06 1234 5678'],
  ])('matches %s and %s in either order', (first, second) => {
    expect([isSamePhone(first, second), isSamePhone(second, first)]).toEqual([true, true]);
  });

  test('resolves a dialling prefix with regionCode', () => {
    expect(isSamePhone('011 44 7700 900123', '+44 7700 900123', 'US')).toBe(true);
  });

  test.each([
    ['07700 900123', '07700 900124'],
    ['020 7946 0123', '0121 946 0123'],
    ['+44 7700 900123', '+33 7700 900123'],
    ['', ''],
  ])('distinguishes %j from %j', (first, second) => {
    expect(isSamePhone(first, second, 'GB')).toBe(false);
  });

  test('accepts a regionCode that has no numbering plan', () => {
    expect(isSamePhone('020 7946 0123', '0121 946 0123', 'AQ')).toBe(false);
  });
});

describe('splitPhone', () => {
  test.each([
    ['07700 900123', undefined, '7700900123'],
    ['+44 (0)7700 900123', '44', '7700900123'],
    ['00353 87', '353', '87'],
    ['+1 415', '1', '415'],
    ['+4', undefined, ''],
  ])('splits %s', (phone, expectedCallingCode, expectedNationalDigits) => {
    const { callingCode, nationalDigits } = splitPhone(phone);

    expect([callingCode, nationalDigits]).toEqual([expectedCallingCode, expectedNationalDigits]);
  });
});
