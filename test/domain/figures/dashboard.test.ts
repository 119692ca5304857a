import { withRecords } from '@/domain/database';
import { calculateDashboardFigures } from '@/domain/figures/dashboard';
import type { Weekday } from '@/domain/figures/time-buckets';
import type { Lead } from '@/domain/lead';
import { buildDatabase, buildLead, NOW } from '@test/support/builders';

function calculateFigures(leadFields: Partial<Lead>[], firstWeekday: Weekday = 1) {
  const leads = leadFields.map((fields) => buildLead(fields));
  return calculateDashboardFigures(buildDatabase({ leads }), NOW, firstWeekday);
}

function countNewLeads(timestamps: string[], firstWeekday: Weekday) {
  const leadFields = timestamps.map((createdAt) => ({ createdAt }));
  return calculateFigures(leadFields, firstWeekday).newLeadsByWeek.map((week) => week.value);
}

test('has no conversion rate without leads', () => {
  expect(calculateFigures([]).conversionRate).toBeNull();
});

test('divides converted leads by all leads', () => {
  const figures = calculateFigures([{ status: 'converted' }, { status: 'lost' }, {}, {}]);

  expect(figures.conversionRate).toBe(0.25);
});

test('counts each status', () => {
  const figures = calculateFigures([{}, {}, { status: 'interested' }, { status: 'lost' }]);

  expect(figures.statusCounts).toEqual({
    new: 2,
    contacted: 0,
    interested: 1,
    converted: 0,
    lost: 1,
  });
});

test('sums open and converted value separately, and ignores lost value', () => {
  const figures = calculateFigures([
    { status: 'new', estimatedValue: 1 },
    { status: 'new' },
    { status: 'contacted', estimatedValue: 20 },
    { status: 'interested', estimatedValue: 300 },
    { status: 'converted', estimatedValue: 4000 },
    { status: 'lost', estimatedValue: 50_000 },
  ]);

  expect(figures).toMatchObject({ openValue: 321, convertedValue: 4000 });
});

test('sums values without floating-point error', () => {
  expect(calculateFigures([{ estimatedValue: 0.1 }, { estimatedValue: 0.2 }]).openValue).toBe(0.3);
});

test('reflects an edit that follows a cached result', () => {
  const lead = buildLead();
  const database = buildDatabase({ leads: [lead] });
  calculateDashboardFigures(database, NOW, 1);

  const editedDatabase = withRecords(database, { leads: [{ ...lead, status: 'converted' }] });

  expect(calculateDashboardFigures(editedDatabase, NOW, 1).conversionRate).toBe(1);
});

describe('new leads by week', () => {
  const SUNDAY = '2027-01-10T12:00:00.000Z';

  test('counts a Sunday in the previous week when weeks start on Monday', () => {
    expect(countNewLeads([SUNDAY], 1)).toEqual([0, 0, 0, 0, 0, 0, 1, 0]);
  });

  test('counts a Sunday in the current week when weeks start on Sunday', () => {
    expect(countNewLeads([SUNDAY], 0)).toEqual([0, 0, 0, 0, 0, 0, 0, 1]);
  });

  test('ignores leads created before the first week or after the current one', () => {
    const timestamps = [
      '2026-11-22T23:59:59.999Z',
      '2026-11-23T00:00:00.000Z',
      '2027-01-18T00:00:00.000Z',
    ];

    expect(countNewLeads(timestamps, 1)).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);
  });
});
