import * as fc from 'fast-check';

import { ACTIVITY_KINDS, CONTACT_CHANNELS, CONTACT_OUTCOMES } from '@/domain/activity';
import type { DataSet } from '@/domain/database';
import { getLabelKey } from '@/domain/label';
import { LEAD_STATUSES, PRIORITIES } from '@/domain/lead';
import { OFFSET_CHOICES_MIN, REMINDER_TYPES, REPEATS } from '@/domain/reminder';
import { APPEARANCES, SCHEMA_VERSION } from '@/domain/settings';

// Includes the delimiters of the backup's line layout and a lone surrogate.
const unit = fc.oneof(
  fc.constantFrom('\n', '"', '\\', ',', ']}', '\0', '\u2028', '\ud800', '\ufeff'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const text = fc.string({ unit, minLength: 1 });
const timestamp = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const status = fc.constantFrom(...LEAD_STATUSES);
const offsetMin = fc.constantFrom(...OFFSET_CHOICES_MIN);

function createRecordArbitrary<Required, Optional>(
  required: { [Key in keyof Required]: fc.Arbitrary<Required[Key]> },
  optional: { [Key in keyof Optional]: fc.Arbitrary<Optional[Key]> },
) {
  return fc
    .tuple(fc.record(required), fc.record(optional, { requiredKeys: [] }))
    .map(([requiredFields, optionalFields]) => ({ ...requiredFields, ...optionalFields }));
}

const labelNames = fc.uniqueArray(text.filter(getLabelKey), {
  selector: getLabelKey,
  minLength: 1,
});

const lead = createRecordArbitrary(
  {
    firstName: fc.oneof(text, fc.constant('')),
    priority: fc.constantFrom(...PRIORITIES),
    status,
    createdAt: timestamp,
    updatedAt: timestamp,
    statusChangedAt: timestamp,
  },
  {
    lastName: text,
    company: text,
    phone: text,
    email: text,
    sourceId: fc.constant('label-0'),
    categoryId: fc.constant('label-0'),
    estimatedValue: fc.integer({ min: 0, max: 99_999_999_999 }).map((cents) => cents / 100),
    nextFollowUpAt: timestamp,
  },
).filter(({ firstName, company }) => Boolean(firstName || company));

const note = fc.record({ body: text, createdAt: timestamp, updatedAt: timestamp });

const reminder = createRecordArbitrary(
  {
    type: fc.constantFrom(...REMINDER_TYPES),
    dueAt: timestamp,
    offsetMin,
    repeat: fc.constantFrom(...REPEATS),
    done: fc.boolean(),
  },
  { message: text, snoozedUntil: timestamp, seriesMinuteOfDay: fc.nat(1439) },
);

const activity = createRecordArbitrary(
  { kind: fc.constantFrom(...ACTIVITY_KINDS), detail: fc.string({ unit }), at: timestamp },
  {
    fromStatus: status,
    toStatus: status,
    channel: fc.constantFrom(...CONTACT_CHANNELS),
    outcome: fc.constantFrom(...CONTACT_OUTCOMES),
  },
);

function createLabels(names: string[]) {
  return names.map((name, index) => ({ id: `label-${index}`, name }));
}

/** Generates data with every field that the app stores, apart from the ids of one phone. */
export const dataSetArbitrary: fc.Arbitrary<DataSet> = fc
  .record({
    leads: fc.array(lead, { minLength: 1 }),
    notes: fc.array(note),
    reminders: fc.array(reminder),
    activities: fc.array(activity),
    sources: labelNames.map(createLabels),
    categories: labelNames.map(createLabels),
    settings: fc.record({
      currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
      defaultOffsetMin: offsetMin,
      appearance: fc.constantFrom(...APPEARANCES),
      schemaVersion: fc.constant(SCHEMA_VERSION),
    }),
  })
  .map(({ leads, notes, reminders, activities, ...rest }) => {
    const assignToLeads = <T>(records: T[]) =>
      records.map((record, index) => ({
        ...record,
        id: `record-${index}`,
        leadId: `lead-${index % leads.length}`,
      }));
    return {
      ...rest,
      leads: leads.map((record, index) => ({ ...record, id: `lead-${index}` })),
      notes: assignToLeads(notes),
      reminders: assignToLeads(reminders),
      activities: assignToLeads(activities),
    };
  });
