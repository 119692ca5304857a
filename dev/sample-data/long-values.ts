import type { DataSet } from '@/domain/database';
import { MAX_LABEL_NAME_LENGTH, type Label } from '@/domain/label';
import { MAX_ESTIMATED_VALUE } from '@/domain/lead-rules';

const LONG_SENTENCE =
  'Go through the revised proposal, the staged payments and the survey with the whole board.';

function lengthenLabel(label: Label): Label {
  const name = `${label.name} from the regional partnership programme`;
  return { ...label, name: name.slice(0, MAX_LABEL_NAME_LENGTH).trim() };
}

/** Lengthens every text and amount, for layout checks. Each text keeps its beginning. */
export function withLongValues(dataSet: DataSet): DataSet {
  return {
    ...dataSet,
    leads: dataSet.leads.map((lead) => ({
      ...lead,
      lastName: `${lead.lastName ?? 'Ashby'}-Featherstonehaugh de la Rochefoucauld-Montmorency`,
      company: `${lead.company ?? 'Ashby'} International Property and Investment Management Group`,
      phone: '+44 (0)20 7946 0123 - 456 789',
      email: 'accounts.payable.and.procurement@international-property-management.example',
      estimatedValue: MAX_ESTIMATED_VALUE,
    })),
    notes: dataSet.notes.map((note) => ({
      ...note,
      body: `${note.body} ${LONG_SENTENCE} https://example.com/${'proposal'.repeat(10)}`,
    })),
    reminders: dataSet.reminders.map((reminder) => ({
      ...reminder,
      message: `${reminder.message ?? 'Check in'}. ${LONG_SENTENCE}`,
    })),
    sources: dataSet.sources.map(lengthenLabel),
    categories: dataSet.categories.map(lengthenLabel),
  };
}
