import type { DataSet } from '@/domain/database';
import { calculateAnalytics } from '@/domain/figures/analytics';
import type { Period } from '@/domain/figures/period';
import type { SeriesPoint } from '@/domain/figures/time-buckets';
import type { Lead, LeadStatus } from '@/domain/lead';
import { buildActivity, buildDatabase, buildLead, NOW } from '@test/support/builders';

function analyze(dataSet: Partial<DataSet>, period: Period = 'all-time') {
  return calculateAnalytics(buildDatabase(dataSet), period, NOW, 1);
}

function buildClosedLead(
  status: LeadStatus,
  createdOn: string,
  closedOn: string,
  fields: Partial<Lead> = {},
) {
  const createdAt = `${createdOn}T12:00:00.000Z`;
  return buildLead({ status, createdAt, statusChangedAt: `${closedOn}T12:00:00.000Z`, ...fields });
}

function listValues(series: SeriesPoint[]) {
  return series.map((point) => point.value);
}

test('has null rates and a null median without leads', () => {
  expect(analyze({})).toMatchObject({
    added: { conversionRate: null },
    closed: { winRate: null, medianDaysToConvert: null },
  });
});

describe('period', () => {
  test('selects added leads from local midnight of its first day', () => {
    const leads = [
      buildLead({ createdAt: '2026-12-15T23:59:59.999Z' }),
      buildLead({ createdAt: '2026-12-16T00:00:00.000Z' }),
    ];

    expect(analyze({ leads }, '30-days').added.leadCount).toBe(1);
  });

  test('selects closed leads by the closing date, whenever they were added', () => {
    const leads = [
      buildClosedLead('converted', '2025-01-01', '2027-01-05'),
      buildClosedLead('converted', '2025-01-01', '2026-12-15'),
    ];

    expect(analyze({ leads }, '30-days').closed.leadCount).toBe(1);
  });
});

describe('win rate', () => {
  test('excludes open leads', () => {
    const statuses = ['converted', 'converted', 'converted', 'lost', 'new'] as const;
    const leads = statuses.map((status) => buildLead({ status }));

    expect(analyze({ leads }).closed.winRate).toBe(0.75);
  });

  test('is null while no lead is closed', () => {
    expect(analyze({ leads: [buildLead()] }).closed.winRate).toBeNull();
  });
});

describe('median days to convert', () => {
  const leadsByDayCount = {
    2: buildClosedLead('converted', '2027-01-01', '2027-01-03'),
    9: buildClosedLead('converted', '2027-01-01', '2027-01-10'),
    10: buildClosedLead('converted', '2027-01-01', '2027-01-11'),
  };

  test('is the middle value of an odd count', () => {
    expect(analyze({ leads: Object.values(leadsByDayCount) }).closed.medianDaysToConvert).toBe(9);
  });

  test('is the mean of the two middle values of an even count', () => {
    const leads = [leadsByDayCount[2], leadsByDayCount[9]];

    expect(analyze({ leads }).closed.medianDaysToConvert).toBe(5.5);
  });

  test('excludes a lead that was imported as Converted', () => {
    const leads = [leadsByDayCount[9], buildClosedLead('converted', '2027-01-01', '2027-01-01')];

    expect(analyze({ leads }).closed.medianDaysToConvert).toBe(9);
  });

  test('excludes lost leads', () => {
    const leads = [buildClosedLead('lost', '2027-01-01', '2027-01-05')];

    expect(analyze({ leads }).closed.medianDaysToConvert).toBeNull();
  });
});

describe('label summaries', () => {
  const labels = [
    { id: 'website', name: 'Website' },
    { id: 'referral', name: 'Referral' },
    { id: 'unused', name: 'Unused' },
  ];

  test('lists the used sources by converted count, and leads without a source last', () => {
    const leads = [
      buildLead({ status: 'converted' }),
      buildLead({ sourceId: 'website' }),
      buildLead({ sourceId: 'website' }),
      buildLead({ sourceId: 'referral', status: 'converted' }),
    ];

    const { sources } = analyze({ leads, sources: labels }).added;

    expect(sources.map(({ label }) => label?.name)).toEqual(['Referral', 'Website', undefined]);
  });

  test('has the conversion rate and values of each category', () => {
    const leads = [
      buildLead({ categoryId: 'website', status: 'converted', estimatedValue: 700 }),
      buildLead({ categoryId: 'website', estimatedValue: 50 }),
    ];

    expect(analyze({ leads, categories: labels }).added.categories).toMatchObject([
      { leadCount: 2, conversionRate: 0.5, convertedValue: 700, openValue: 50 },
    ]);
  });
});

describe('converted value by month', () => {
  const leads = [
    buildClosedLead('converted', '2026-01-01', '2026-09-30', { estimatedValue: 1 }),
    buildClosedLead('converted', '2026-01-01', '2026-12-15', { estimatedValue: 20 }),
    buildClosedLead('converted', '2026-01-01', '2026-12-16', { estimatedValue: 300 }),
    buildClosedLead('lost', '2026-01-01', '2027-01-02', { estimatedValue: 4000 }),
  ];

  test.each([
    ['30-days', [300, 0]],
    ['90-days', [0, 0, 320, 0]],
    ['12-months', [0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 320, 0]],
    ['all-time', [1, 0, 0, 320, 0]],
  ] as const)('covers only the days of %s', (period, expectedValues) => {
    const series = analyze({ leads }, period).closed.convertedValueByMonth;

    expect(listValues(series)).toEqual(expectedValues);
  });

  test('is limited to 60 months', () => {
    const oldLead = buildClosedLead('converted', '1970-01-01', '1970-01-01');

    expect(analyze({ leads: [oldLead] }).closed.convertedValueByMonth).toHaveLength(60);
  });
});

describe('contacts by week', () => {
  const lead = buildLead();

  function countContacts(dates: string[], period: Period) {
    const activities = dates.map((date) =>
      buildActivity(lead, { kind: 'contact_logged', at: `${date}T09:00:00.000Z` }),
    );
    return listValues(analyze({ leads: [lead], activities }, period).contactsByWeek);
  }

  test('counts only the days of the first week that are in the period', () => {
    const dates = ['2027-01-14', '2026-12-15', '2026-12-16', '2027-01-11'];

    expect(countContacts(dates, '30-days')).toEqual([1, 0, 0, 0, 2]);
  });

  test('starts all time at the week of the first contact', () => {
    expect(countContacts(['2026-11-04'], 'all-time')).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('ignores other kinds of activity', () => {
    const dataSet = { leads: [lead], activities: [buildActivity(lead, { kind: 'note_added' })] };

    expect(listValues(analyze(dataSet, '30-days').contactsByWeek)).toEqual([0, 0, 0, 0, 0]);
  });
});
