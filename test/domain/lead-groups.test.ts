import { groupLeadsByCategory } from '@/domain/lead-groups';
import { buildLead } from '@test/support/builders';

const SELLERS = { id: 'sellers', name: 'Sellers' };
const BUYERS = { id: 'buyers', name: 'buyers' };

test('orders groups by name, and puts leads with no category last', () => {
  const leads = [undefined, SELLERS.id, BUYERS.id].map((categoryId) => buildLead({ categoryId }));

  const groups = groupLeadsByCategory(leads, [SELLERS, BUYERS]);

  expect(groups.map((group) => group.category)).toEqual([BUYERS, SELLERS, undefined]);
});

test('omits a category that has no leads', () => {
  const groups = groupLeadsByCategory([buildLead({ categoryId: BUYERS.id })], [SELLERS, BUYERS]);

  expect(groups.map((group) => group.category)).toEqual([BUYERS]);
});

test('keeps the order of the leads within a group', () => {
  const leads = ['Zoe', 'Ada'].map((firstName) => buildLead({ firstName, categoryId: BUYERS.id }));

  expect(groupLeadsByCategory(leads, [BUYERS])).toEqual([{ category: BUYERS, leads }]);
});
