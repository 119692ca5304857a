import { describeLastBackup, isBackupSuggestionDue } from '@/domain/backup-status';
import { withRecords } from '@/domain/database';
import { recordBackup } from '@/domain/operations/settings-operations';
import { createDefaultSettings } from '@/domain/settings';
import { buildContext, buildDatabase, buildLead, NOW } from '@test/support/builders';

const settings = createDefaultSettings('GBP');

function getTimestamp(dayCount: number | undefined): string | undefined {
  return dayCount === undefined ? undefined : new Date(NOW - dayCount * 86_400_000).toISOString();
}

test.each([
  { changedDaysAgo: undefined, dismissedDaysAgo: undefined, expected: false },
  { changedDaysAgo: 13.9, dismissedDaysAgo: undefined, expected: false },
  { changedDaysAgo: 14, dismissedDaysAgo: undefined, expected: true },
  { changedDaysAgo: 30, dismissedDaysAgo: 13, expected: false },
  { changedDaysAgo: 30, dismissedDaysAgo: 14, expected: true },
])(
  'a change $changedDaysAgo days ago, dismissed $dismissedDaysAgo days ago, is due: $expected',
  ({ changedDaysAgo, dismissedDaysAgo, expected }) => {
    const changedSinceBackupAt = getTimestamp(changedDaysAgo);
    const backupSuggestionDismissedAt = getTimestamp(dismissedDaysAgo);

    expect(
      isBackupSuggestionDue(
        { ...settings, changedSinceBackupAt, backupSuggestionDismissedAt },
        NOW,
      ),
    ).toBe(expected);
  },
);

test.each([
  [undefined, 'no backup yet'],
  [0, 'last backup today'],
  [0.5, 'last backup yesterday'],
  [3, 'last backup 3 days ago'],
])('a backup %s days ago reads "%s"', (dayCount, expectedText) => {
  expect(describeLastBackup({ ...settings, lastBackupAt: getTimestamp(dayCount) }, NOW)).toBe(
    expectedText,
  );
});

test('a change made while a backup is being shared still counts as not backed up', () => {
  const backedUp = buildDatabase();
  const current = withRecords(backedUp, { leads: [buildLead()] });

  const recorded = recordBackup(backedUp)(current, buildContext());

  expect(recorded.settings.changedSinceBackupAt).toBe(getTimestamp(0));
});
