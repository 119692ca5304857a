import { getDataSet } from '@/domain/database';
import { mergeLabel } from '@/domain/operations/label-operations';
import { buildContext, buildDatabase, buildLead } from '@test/support/builders';

const database = buildDatabase({
  leads: [buildLead({ sourceId: 'web' })],
  sources: [
    { id: 'web', name: 'Web' },
    { id: 'website', name: 'Website' },
  ],
});

test('a merge moves the leads to the target label and deletes the other', () => {
  const merged = mergeLabel('sources', 'web', 'website')(database, buildContext());

  expect(getDataSet(merged)).toMatchObject({
    leads: [{ sourceId: 'website' }],
    sources: [{ id: 'website' }],
  });
});

test.each(['web', 'deleted'])('a merge into targetLabelId "%s" is refused', (targetLabelId) => {
  const operation = mergeLabel('sources', 'web', targetLabelId);

  expect(() => operation(database, buildContext())).toThrow('not another label');
});
