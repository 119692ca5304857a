import { getContactUrl } from '@/domain/contact-links';
import { buildLead } from '@test/support/builders';

test.each([
  ['07700 900123', 'tel:07700900123'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['0044 (0)20 7946 0018', 'tel:00442079460018'],
  ['(0)20 7946 0018', 'tel:02079460018'],
  ['(+1) 202-555-0142', 'tel:+12025550142'],
])('the phone %s is dialled as %s', (phone, expectedUrl) => {
  expect(getContactUrl(buildLead({ phone }), 'call')).toBe(expectedUrl);
});

test('URL syntax in an email address stays text', () => {
  const lead = buildLead({ email: 'a+b?cc=x&y@birch.example' });

  expect(getContactUrl(lead, 'email')).toBe('mailto:a%2Bb%3Fcc%3Dx%26y@birch.example');
});
