import { getAgenda, splitAgenda } from '@/domain/agenda';
import { createDatabase } from '@/domain/database';
import { hasRequiredName, isValidEmail, isValidPhone } from '@/domain/lead-rules';
import { createSampleData, DEFAULT_LEAD_COUNT } from '@dev/sample-data/sample-data';
import { NOW } from '@test/support/builders';

const LEAD_COUNT = 1000;
const sample = createSampleData({ leadCount: LEAD_COUNT, seed: 1, now: NOW });

test('equal options give equal data', () => {
  const options = { leadCount: 20, seed: 7, now: NOW };

  expect(createSampleData(options)).toEqual(createSampleData(options));
});

test('a lead has about 5 notes, 12 activities and 2 reminders', () => {
  expect(sample.notes.length / LEAD_COUNT).toBeCloseTo(5, 0);
  expect(sample.activities.length / LEAD_COUNT).toBeCloseTo(12, 0);
  expect(sample.reminders.length / LEAD_COUNT).toBeCloseTo(2, 0);
});

test('every id is unique', () => {
  const records = [...sample.leads, ...sample.notes, ...sample.reminders, ...sample.activities];

  expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
});

test('every lead passes validation', () => {
  const invalidLeads = sample.leads.filter(
    (lead) =>
      !hasRequiredName(lead) ||
      (lead.email !== undefined && !isValidEmail(lead.email)) ||
      (lead.phone !== undefined && !isValidPhone(lead.phone)),
  );

  expect(invalidLeads).toEqual([]);
});

test('the last status activity of each lead matches its status and statusChangedAt', () => {
  const statusActivities = sample.activities.filter((activity) => activity.toStatus);
  const lastActivities = new Map(statusActivities.map((activity) => [activity.leadId, activity]));

  for (const lead of sample.leads) {
    expect(lastActivities.get(lead.id)).toMatchObject({
      toStatus: lead.status,
      at: lead.statusChangedAt,
    });
  }
});

test('no activity is in the future', () => {
  expect(sample.activities.filter(({ at }) => Date.parse(at) >= NOW)).toEqual([]);
});

test('the default sample has 2 overdue items and 3 more for today', () => {
  const dataSet = createSampleData({ leadCount: DEFAULT_LEAD_COUNT, seed: 1, now: NOW });

  const { overdue, today } = splitAgenda(getAgenda(createDatabase(dataSet)), NOW);

  expect([overdue.length, today.length]).toEqual([2, 3]);
});
