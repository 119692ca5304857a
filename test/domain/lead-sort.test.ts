import type { Lead } from '@/domain/lead';
import { sortLeads, type LeadSort } from '@/domain/lead-sort';
import type { Reminder } from '@/domain/reminder';
import { buildDatabase, buildLead, buildReminder } from '@test/support/builders';

function listSortedNames(leads: Lead[], sort: LeadSort, reminders: Reminder[] = []): string[] {
  const database = buildDatabase({ leads, reminders });
  return sortLeads(leads, sort, database).map((lead) => lead.firstName || lead.company);
}

test('sorts by the earliest agenda item, and puts leads with none last', () => {
  const ada = buildLead({ firstName: 'Ada' });
  const ben = buildLead({ firstName: 'Ben', nextFollowUpAt: '2027-01-16T09:00:00.000Z' });
  const cy = buildLead({ firstName: 'Cy', nextFollowUpAt: '2027-01-20T09:00:00.000Z' });
  const reminders = [
    buildReminder(cy, { dueAt: '2027-01-15T09:00:00.000Z' }),
    buildReminder(ada, { dueAt: '2027-01-10T09:00:00.000Z', done: true }),
  ];

  expect(listSortedNames([ada, ben, cy], 'follow-up', reminders)).toEqual(['Cy', 'Ben', 'Ada']);
});

test('puts a closed lead after an open one when neither has a follow-up', () => {
  const closedLead = buildLead({
    firstName: 'Ada',
    status: 'converted',
    updatedAt: '2027-01-13T09:00:00.000Z',
  });

  expect(listSortedNames([closedLead, buildLead({ firstName: 'Ben' })], 'follow-up')).toEqual([
    'Ben',
    'Ada',
  ]);
});

test.each<LeadSort>(['updated', 'follow-up', 'value'])(
  'puts the latest update first among equal leads when sorting by %s',
  (sort) => {
    const leads = [
      buildLead({ firstName: 'Ada', updatedAt: '2027-01-10T09:00:00.000Z' }),
      buildLead({ firstName: 'Ben', updatedAt: '2027-01-12T09:00:00.000Z' }),
    ];
    expect(listSortedNames(leads, sort)).toEqual(['Ben', 'Ada']);
  },
);

test('sorts by descending value, and puts leads with no value after zero', () => {
  const leads = [
    buildLead({ firstName: 'Ada' }),
    buildLead({ firstName: 'Ben', estimatedValue: 0 }),
    buildLead({ firstName: 'Cy', estimatedValue: 900 }),
    buildLead({ firstName: 'Di', estimatedValue: 18_000 }),
  ];
  expect(listSortedNames(leads, 'value')).toEqual(['Di', 'Cy', 'Ben', 'Ada']);
});

test('sorts by name, ignoring case and accents', () => {
  const leads = ['Zoe', 'Łukasz', 'Émile', 'mara', 'ada'].map((firstName) =>
    buildLead({ firstName }),
  );
  expect(listSortedNames(leads, 'name')).toEqual(['ada', 'Émile', 'Łukasz', 'mara', 'Zoe']);
});

test('sorts a lead with no first name by its company', () => {
  const leads = [buildLead({ firstName: '', company: 'Oak' }), buildLead({ firstName: 'Mara' })];
  expect(listSortedNames(leads, 'name')).toEqual(['Mara', 'Oak']);
});
