import type { Activity } from '@/domain/activity';
import { createCollection } from '@/domain/collection';
import { buildFunnel } from '@/domain/figures/funnel';
import type { LeadStatus } from '@/domain/lead';
import { buildActivity, buildLead } from '@test/support/builders';

/** Returns the stages that one lead with `status` and `history` reached. */
function listReachedStages(status: LeadStatus, history: Partial<Activity>[] = []) {
  const lead = buildLead({ status });
  const activities = history.map((fields) =>
    buildActivity(lead, { kind: 'status_changed', ...fields }),
  );
  return buildFunnel([lead], createCollection(activities))
    .filter((stage) => stage.leadCount === 1)
    .map((stage) => stage.status);
}

test('counts a lead with no history in every stage up to its status', () => {
  expect(listReachedStages('converted')).toEqual(['new', 'contacted', 'interested', 'converted']);
});

test('counts a lost lead with no history as New only', () => {
  expect(listReachedStages('lost')).toEqual(['new']);
});

test('counts the stage at which a lead was lost', () => {
  const history = [{ fromStatus: 'contacted', toStatus: 'lost' }] as const;

  expect(listReachedStages('lost', [...history])).toEqual(['new', 'contacted']);
});

test('keeps the highest stage of a lead that moved back', () => {
  const stages = listReachedStages('new', [
    { fromStatus: 'new', toStatus: 'interested' },
    { fromStatus: 'interested', toStatus: 'contacted' },
    { fromStatus: 'contacted', toStatus: 'new' },
  ]);

  expect(stages).toEqual(['new', 'contacted', 'interested']);
});

test('counts a reverted conversion up to Interested', () => {
  const stages = listReachedStages('lost', [{ fromStatus: 'converted', toStatus: 'lost' }]);

  expect(stages).toEqual(['new', 'contacted', 'interested']);
});

test.each(['Interested → Lost', 'interested -> lost'])(
  'parses the detail "%s" of an activity without fromStatus and toStatus',
  (detail) => {
    expect(listReachedStages('lost', [{ detail }])).toEqual(['new', 'contacted', 'interested']);
  },
);

test('ignores a detail that names no status', () => {
  expect(listReachedStages('lost', [{ detail: 'Status changed' }])).toEqual(['new']);
});

test('ignores status names in other kinds of activity', () => {
  expect(listReachedStages('new', [{ kind: 'note_added', detail: 'Interested' }])).toEqual(['new']);
});
