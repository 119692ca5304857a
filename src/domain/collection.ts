import flatten from 'lodash/flatten';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { memoizeByReference } from './memoize';

/** The count and the hash in `getPartitionIndex` are part of the storage format. */
export const PARTITION_COUNT = 128;

/** A lead, or a record that belongs to the lead `leadId`. */
export interface LeadRecord {
  id: string;
  leadId?: string;
}

export type Partition<T> = readonly T[];

/**
 * An immutable record set, partitioned by lead. The records of one lead have the same partition
 * index in every collection, and keep their insertion order. An update replaces only the
 * partitions that it touches, so storage and derived data skip the others by identity.
 */
export type Collection<T extends LeadRecord> = readonly Partition<T>[];

export interface RecordChange<T> {
  before?: T;
  after?: T;
}

export function getLeadId(record: LeadRecord): string {
  return record.leadId ?? record.id;
}

function getPartitionIndex(leadId: string): number {
  let hash = 0;
  for (let index = 0; index < leadId.length; index++) {
    hash = (hash * 31 + leadId.charCodeAt(index)) % 65_521;
  }
  return hash % PARTITION_COUNT;
}

export function getPartition<T extends LeadRecord>(
  collection: Collection<T>,
  partitionIndex: number,
): Partition<T> {
  const partition = collection[partitionIndex];
  if (!partition) throw new RangeError(`partitionIndex ${partitionIndex} is out of range`);
  return partition;
}

function updatePartitions<T extends LeadRecord>(
  collection: Collection<T>,
  records: readonly T[],
  update: (partition: Partition<T>, partitionRecords: T[]) => Partition<T>,
): Collection<T> {
  if (records.length === 0) return collection;
  const recordsByIndex = groupBy(records, (record) => getPartitionIndex(getLeadId(record)));
  return collection.map((partition, index) => {
    const partitionRecords = recordsByIndex[index];
    return partitionRecords ? update(partition, partitionRecords) : partition;
  });
}

function indexById<T extends LeadRecord>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** `records` must have unique ids. */
export function createCollection<T extends LeadRecord>(records: readonly T[]): Collection<T> {
  const emptyCollection = Array.from({ length: PARTITION_COUNT }, (): T[] => []);
  return updatePartitions(emptyCollection, records, (_, partitionRecords) => partitionRecords);
}

/** Inserts each record, or replaces the one with the same `id`. */
export function putRecords<T extends LeadRecord>(
  collection: Collection<T>,
  records: readonly T[],
): Collection<T> {
  return updatePartitions(collection, records, (partition, partitionRecords) => {
    const remainingRecords = indexById(partitionRecords);
    const existingRecords = partition.map((record) => {
      const replacement = remainingRecords.get(record.id);
      if (replacement) remainingRecords.delete(record.id);
      return replacement ?? record;
    });
    return existingRecords.concat([...remainingRecords.values()]);
  });
}

/** Adds the records of `additions`, whose ids must all be new. */
export function appendCollections<T extends LeadRecord>(
  collection: Collection<T>,
  additions: readonly Collection<T>[],
): Collection<T> {
  return collection.map((partition, index) => {
    const records = flatten(additions.map((addition) => getPartition(addition, index)));
    return records.length > 0 ? partition.concat(records) : partition;
  });
}

export function removeRecords<T extends LeadRecord>(
  collection: Collection<T>,
  records: readonly T[],
): Collection<T> {
  return updatePartitions(collection, records, (partition, partitionRecords) => {
    const removedRecords = indexById(partitionRecords);
    return partition.filter((record) => !removedRecords.has(record.id));
  });
}

export function getRecordsOfLead<T extends LeadRecord>(
  collection: Collection<T>,
  leadId: string,
): T[] {
  const partition = getPartition(collection, getPartitionIndex(leadId));
  return partition.filter((record) => getLeadId(record) === leadId);
}

/** Returns the stored record that has the `id` and `leadId` of `key`. */
export function findRecord<T extends LeadRecord>(
  collection: Collection<T>,
  key: LeadRecord,
): T | undefined {
  const partition = getPartition(collection, getPartitionIndex(getLeadId(key)));
  return partition.find((record) => record.id === key.id);
}

/** Returns every record. The order of different leads is arbitrary. */
export const listRecords = memoizeByReference(
  <T extends LeadRecord>(collection: Collection<T>): readonly T[] => flatten(collection),
);

export function countRecords(collection: Collection<LeadRecord>): number {
  return sumBy(collection, (partition) => partition.length);
}

/** Lists the records that were inserted, replaced or removed between the two collections. */
export function listRecordChanges<T extends LeadRecord>(
  before: Collection<T>,
  after: Collection<T>,
): RecordChange<T>[] {
  return before.flatMap((beforePartition, index) => {
    const afterPartition = getPartition(after, index);
    if (beforePartition === afterPartition) return [];
    const beforeById = indexById(beforePartition);
    const afterById = indexById(afterPartition);
    return [...new Set([...beforeById.keys(), ...afterById.keys()])]
      .map((id) => ({ before: beforeById.get(id), after: afterById.get(id) }))
      .filter((change) => change.before !== change.after);
  });
}
