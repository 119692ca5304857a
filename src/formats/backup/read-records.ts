import chunk from 'lodash/chunk';
import omitBy from 'lodash/omitBy';
import sumBy from 'lodash/sumBy';
import { z } from 'zod/mini';

import {
  appendCollections,
  createCollection,
  listRecords,
  type Collection,
  type LeadRecord,
} from '@/domain/collection';
import type { Database } from '@/domain/database';
import { getLabelKey, type Label, type LabelCollectionName } from '@/domain/label';
import type { Lead } from '@/domain/lead';
import { hasRequiredName } from '@/domain/lead-rules';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { quoteValue } from '@/formats/quote';

import { BackupError, describeRecord, describeSchemaError } from './backup-error';
import { RECORD_SCHEMAS, type BackupDocument, type ListName } from './backup-schema';

const BATCH_RECORD_COUNT = 500;

/** Returns what is wrong with `record`, as the end of a sentence, or undefined. */
type RecordCheck<T> = (record: T) => string | undefined;

function isBlank(value: unknown): boolean {
  return value === null || value === '';
}

/** Parses the object `value`, in which null and empty fields count as absent. */
export function parseFields<T>(
  schema: z.ZodMiniType<T>,
  value: unknown,
  getSubject: () => string,
): T {
  const hasBlankField =
    typeof value === 'object' && value !== null && Object.values(value).some(isBlank);
  const result = schema.safeParse(hasBlankField ? omitBy(value, isBlank) : value, {
    reportInput: true,
  });
  if (!result.success) throw new BackupError(describeSchemaError(getSubject(), result.error));
  return result.data;
}

function createLabelCheck(): RecordCheck<Label> {
  const keys = new Set<string>();
  return ({ name }) => {
    const key = getLabelKey(name);
    if (keys.has(key)) return `repeats the name ${quoteValue(name)}`;
    keys.add(key);
    return undefined;
  };
}

function getIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function createLeadCheck(labels: Pick<Database, LabelCollectionName>): RecordCheck<Lead> {
  const sourceIds = getIds(labels.sources);
  const categoryIds = getIds(labels.categories);
  return (lead) => {
    if (!hasRequiredName(lead)) return 'has neither a first name nor a company';
    if (lead.sourceId && !sourceIds.has(lead.sourceId))
      return 'has a source that isn’t in the file';
    if (lead.categoryId && !categoryIds.has(lead.categoryId)) {
      return 'has a category that isn’t in the file';
    }
    return undefined;
  };
}

function createOwnerCheck(leads: Collection<Lead>): RecordCheck<Required<LeadRecord>> {
  const leadIds = getIds(listRecords(leads));
  return ({ leadId }) =>
    leadIds.has(leadId) ? undefined : 'belongs to a lead that isn’t in the file';
}

/** Returns a function that validates the values of one list. Call it on each value in order. */
function createRecordReader<T extends { id: string }>(
  listName: ListName,
  schema: z.ZodMiniType<T>,
  check: RecordCheck<T>,
): (value: unknown) => T {
  // Compiling halves the validation time where there is no JIT.
  const compiledSchema = z.compile(schema);
  const ids = new Set<string>();
  const getSubject = (): string => describeRecord(listName, ids.size);
  return (value) => {
    const record = parseFields(compiledSchema, value, getSubject);
    const problem = ids.has(record.id) ? 'has the same ID as an earlier one' : check(record);
    if (problem) throw new BackupError(`${getSubject()} ${problem}.`);
    ids.add(record.id);
    return record;
  };
}

/** Validates the fields, id and references of every record. Rejects with a `BackupError`. */
export async function readRecords(
  document: BackupDocument,
  onProgress: ProgressListener,
): Promise<Omit<Database, 'settings'>> {
  const listNames = Object.keys(RECORD_SCHEMAS) as ListName[];
  const totalCount = sumBy(listNames, (listName) => document[listName].length);
  let readCount = 0;

  const readLabels = (listName: LabelCollectionName): Promise<Label[]> =>
    mapInTimeSlices(
      document[listName],
      createRecordReader(listName, RECORD_SCHEMAS[listName], createLabelCheck()),
    );

  const readCollection = async <T extends LeadRecord>(
    listName: ListName,
    schema: z.ZodMiniType<T>,
    check: RecordCheck<NoInfer<T>>,
  ): Promise<Collection<T>> => {
    const readRecord = createRecordReader(listName, schema, check);
    const readBatch = (values: unknown[]): Collection<T> => {
      readCount += values.length;
      return createCollection(values.map(readRecord));
    };
    const batches = chunk(document[listName], BATCH_RECORD_COUNT);
    const reportProgress = (): void => onProgress(readCount / totalCount);
    return appendCollections(
      createCollection<T>([]),
      await mapInTimeSlices(batches, readBatch, reportProgress),
    );
  };

  const labels = {
    sources: await readLabels('sources'),
    categories: await readLabels('categories'),
  };
  const leads = await readCollection('leads', RECORD_SCHEMAS.leads, createLeadCheck(labels));
  const checkOwner = createOwnerCheck(leads);
  return {
    ...labels,
    leads,
    notes: await readCollection('notes', RECORD_SCHEMAS.notes, checkOwner),
    reminders: await readCollection('reminders', RECORD_SCHEMAS.reminders, checkOwner),
    activities: await readCollection('activities', RECORD_SCHEMAS.activities, checkOwner),
  };
}
