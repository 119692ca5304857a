import { createCollection } from '@/domain/collection';
import { findLeadsByEmail, findLeadsByPhone } from '@/domain/duplicate-leads';
import { buildLead } from '@test/support/builders';

const mara = buildLead({ phone: '+44 7700 900123', email: 'Mara@Birch.example' });
const leads = createCollection([mara, buildLead({ firstName: 'Jonas' })]);

describe('findLeadsByPhone', () => {
  test.each(['07700900123', '+447700900123', '\u202a07700 900\u2011123\u202c'])(
    'finds the lead by %j',
    (text) => {
      expect(findLeadsByPhone(leads, text, 'GB')).toEqual([mara]);
    },
  );

  test.each(['', '07700', '07800 900123', 'ext 07700900123'])('finds no lead by %j', (text) => {
    expect(findLeadsByPhone(leads, text, 'GB')).toEqual([]);
  });
});

describe('findLeadsByEmail', () => {
  test('ignores case and outer spaces', () => {
    expect(findLeadsByEmail(leads, ' mara@birch.EXAMPLE ')).toEqual([mara]);
  });

  test.each(['', 'mara@birch', 'ara@birch.example'])('finds no lead by %j', (text) => {
    expect(findLeadsByEmail(leads, text)).toEqual([]);
  });
});
