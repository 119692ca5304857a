import {
  hasRequiredName,
  isValidEmail,
  isValidEstimatedValue,
  isValidPhone,
} from '@/domain/lead-rules';

test.each([
  [{ firstName: 'Mara' }, true],
  [{ firstName: '', company: 'Birch Ltd' }, true],
  [{ firstName: '', company: '' }, false],
])('hasRequiredName(%j) is %s', (lead, expected) => {
  expect(hasRequiredName(lead)).toBe(expected);
});

test.each([
  ['mara@birch.example', true],
  ["o'brien+sales@mail.birch.example", true],
  ['zoë@bücher.example', true],
  ['mara@birch', false],
  ['mara.birch.example', false],
  ['@birch.example', false],
  ['mara@birch.', false],
  ['mara@@birch.example', false],
  ['ma ra@birch.example', false],
])('isValidEmail(%j) is %s', (email, expected) => {
  expect(isValidEmail(email)).toBe(expected);
});

test('rejects an email of more than 254 characters', () => {
  expect(isValidEmail(`${'a'.repeat(241)}@birch.example`)).toBe(false);
});

test.each([
  ['12345', true],
  ['+44 (0)20 7946-0123', true],
  ['1'.repeat(20), true],
  ['1234', false],
  ['1'.repeat(21), false],
  ['07700 900123 x4', false],
  ['415.555.0100', false],
])('isValidPhone(%j) is %s', (phone, expected) => {
  expect(isValidPhone(phone)).toBe(expected);
});

test.each([
  [0, true],
  [999_999_999.99, true],
  [-0.01, false],
  [1_000_000_000, false],
  [NaN, false],
])('isValidEstimatedValue(%d) is %s', (value, expected) => {
  expect(isValidEstimatedValue(value)).toBe(expected);
});
