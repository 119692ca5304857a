import { cleanMultilineText, cleanPhone, cleanText, foldText } from '@/domain/text';

describe('cleanText', () => {
  test.each([
    ['zero-width and bidirectional characters', '\ufeff\u202aMa\u200bra\u202c', 'Mara'],
    ['control characters', 'Ma\0ra\u007f', 'Mara'],
    ['a joiner between Latin letters', 'Ma\u200dra', 'Mara'],
    ['a name of invisible characters only', '\u3164\u00a0\u200d\u2060', ''],
    ['repeated whitespace and line breaks', ' Birch \t\u00a0\nLtd ', 'Birch Ltd'],
  ])('drops %s', (_, text, expectedText) => {
    expect(cleanText(text)).toBe(expectedText);
  });

  test.each(['علی\u200cرضا', '👩\u200d💼'])('keeps the joiner in %s', (text) => {
    expect(cleanText(text)).toBe(text);
  });
});

describe('cleanMultilineText', () => {
  test('normalizes line breaks and keeps them', () => {
    expect(cleanMultilineText(' One\r\n\r\nTwo\rThree\n')).toBe('One\n\nTwo\nThree');
  });
});

describe('cleanPhone', () => {
  test('replaces typographic dashes and spaces', () => {
    expect(cleanPhone('\u202d+1\u00a0415\u2011555\u20130100\u202c')).toBe('+1 415-555-0100');
  });

  test.each(['٠١٢٣٩', '۰۱۲۳۹', '０１２３９'])('replaces the digits %s', (text) => {
    expect(cleanPhone(text)).toBe('01239');
  });
});

describe('foldText', () => {
  test.each([
    ['MARA', 'mara'],
    ['Łukasz Søren', 'lukasz soren'],
    ['Đặng Nguyễn', 'dang nguyen'],
    ['Straße STRAẞE', 'strasse strasse'],
    ['İpek Işık', 'ipek isik'],
    ['Οδυσσέας', 'οδυσσεασ'],
    ['Jose\u0301', 'jose'],
    ['مُحَمَّد', 'محمد'],
    ['علی\u200cرضا', 'علیرضا'],
    ['Ｍａｒａ', 'mara'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});
