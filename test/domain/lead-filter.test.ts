import type { DataSet } from '@/domain/database';
import { filterLeads, normalizeFilter, type LeadFilter } from '@/domain/lead-filter';
import {
  buildActivity,
  buildDatabase,
  buildLead,
  buildReminder,
  NOW,
} from '@test/support/builders';

function listMatchingNames(dataSet: Partial<DataSet>, filter: Partial<LeadFilter>): string[] {
  return filterLeads(buildDatabase(dataSet), filter, NOW)
    .map((lead) => lead.firstName)
    .sort();
}

describe('filterLeads', () => {
  const leads = [
    buildLead({ firstName: 'Ada', status: 'new', priority: 'high', sourceId: 'web' }),
    buildLead({ firstName: 'Ben', status: 'interested', priority: 'high', categoryId: 'buyers' }),
    buildLead({ firstName: 'Cy', status: 'interested', priority: 'low', sourceId: 'fair' }),
    buildLead({ firstName: 'Di', status: 'lost', priority: 'low', sourceId: 'web' }),
  ];

  test.each<[string, Partial<LeadFilter>, string[]]>([
    ['matches every lead with empty lists', { statuses: [] }, ['Ada', 'Ben', 'Cy', 'Di']],
    ['matches any value of one list', { statuses: ['new', 'lost'] }, ['Ada', 'Di']],
    ['requires every list to match', { statuses: ['interested'], priorities: ['high'] }, ['Ben']],
    ['matches a source', { sourceIds: ['web'] }, ['Ada', 'Di']],
    ['matches leads with no source for null', { sourceIds: [null, 'fair'] }, ['Ben', 'Cy']],
    ['matches a category', { categoryIds: ['buyers'] }, ['Ben']],
    ['matches leads with no category for null', { categoryIds: [null] }, ['Ada', 'Cy', 'Di']],
  ])('%s', (_, filter, expectedNames) => {
    expect(listMatchingNames({ leads }, filter)).toEqual(expectedNames);
  });

  test('includes a lead created exactly at createdSince', () => {
    const earlier = buildLead({ firstName: 'Ada', createdAt: '2027-01-01T08:59:59.999Z' });
    const exact = buildLead({ firstName: 'Ben', createdAt: '2027-01-01T09:00:00.000Z' });

    const createdSince = Date.parse(exact.createdAt);

    expect(listMatchingNames({ leads: [earlier, exact] }, { createdSince })).toEqual(['Ben']);
  });
});

describe('filterLeads with attention no-follow-up', () => {
  const filter = { attention: 'no-follow-up' } as const;

  test('excludes a lead with a follow-up date', () => {
    const lead = buildLead({ nextFollowUpAt: '2027-01-20T09:00:00.000Z' });
    expect(listMatchingNames({ leads: [lead] }, filter)).toEqual([]);
  });

  test('excludes a lead with an open reminder', () => {
    const lead = buildLead();
    const reminders = [buildReminder(lead)];
    expect(listMatchingNames({ leads: [lead], reminders }, filter)).toEqual([]);
  });

  test('includes a lead whose only reminder is done', () => {
    const lead = buildLead();
    const reminders = [buildReminder(lead, { done: true })];
    expect(listMatchingNames({ leads: [lead], reminders }, filter)).toEqual(['Mara']);
  });

  test('excludes closed leads', () => {
    const leads = [buildLead({ status: 'converted' }), buildLead({ status: 'lost' })];
    expect(listMatchingNames({ leads }, filter)).toEqual([]);
  });
});

describe('filterLeads with attention no-recent-contact', () => {
  const filter = { attention: 'no-recent-contact' } as const;
  const createdAt = '2026-11-01T09:00:00.000Z';

  test('counts the 14 days from creation for a lead that was never contacted', () => {
    const leads = [
      buildLead({ firstName: 'Ada', createdAt: '2026-12-31T10:00:00.000Z' }),
      buildLead({ firstName: 'Ben', createdAt: '2026-12-31T10:00:00.001Z' }),
    ];
    expect(listMatchingNames({ leads }, filter)).toEqual(['Ada']);
  });

  test('counts the 14 days from the latest logged contact', () => {
    const ada = buildLead({ firstName: 'Ada', createdAt });
    const ben = buildLead({ firstName: 'Ben', createdAt });
    const activities = [
      buildActivity(ada, { kind: 'contact_logged', at: '2026-12-20T09:00:00.000Z' }),
      buildActivity(ben, { kind: 'contact_logged', at: '2027-01-10T09:00:00.000Z' }),
      buildActivity(ben, { kind: 'contact_logged', at: '2026-12-20T09:00:00.000Z' }),
    ];
    expect(listMatchingNames({ leads: [ada, ben], activities }, filter)).toEqual(['Ada']);
  });

  test('does not count an edit as a contact', () => {
    const lead = buildLead({ createdAt });
    const activities = [buildActivity(lead, { kind: 'edited', at: '2027-01-13T09:00:00.000Z' })];
    expect(listMatchingNames({ leads: [lead], activities }, filter)).toEqual(['Mara']);
  });

  test('excludes closed leads', () => {
    const leads = [buildLead({ status: 'lost', createdAt })];
    expect(listMatchingNames({ leads }, filter)).toEqual([]);
  });
});

describe('normalizeFilter', () => {
  test('drops the ids of deleted labels', () => {
    const labels = { sources: [{ id: 'web', name: 'Website' }], categories: [] };

    const filter = normalizeFilter(
      { sourceIds: ['web', 'fair', null], categoryIds: ['x'] },
      labels,
    );

    expect(filter).toEqual({
      statuses: [],
      priorities: [],
      sourceIds: ['web', null],
      categoryIds: [],
    });
  });
});
