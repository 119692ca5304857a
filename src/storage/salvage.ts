import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Activity } from '@/domain/activity';
import type { DataSet } from '@/domain/database';
import { getLabelKey, type Label } from '@/domain/label';
import type { Lead } from '@/domain/lead';
import type { Note } from '@/domain/note';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import { toTimestamp } from '@/domain/timestamp';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { isChunkKeyOf, readManifest, type CollectionName } from './manifest';
import { readChunk } from './read-database';

/** Skips unreadable chunks. Without a readable manifest, it tries every key of the collection. */
async function salvageRecords<T>(storage: KeyValueStorage, name: CollectionName): Promise<T[]> {
  const manifest = await readManifest(storage).catch(() => null);
  const keys = manifest
    ? manifest.chunkKeys[name].flat()
    : (await storage.getAllKeys()).filter((key) => isChunkKeyOf(name, key));
  const chunks = await Promise.all(keys.map((key) => readChunk<T>(storage, key).catch(() => [])));
  // Chunks that a manifest would have excluded can hold earlier versions of a record.
  return uniqBy(orderBy(chunks.flat(), 'updatedAt', 'desc'), 'id');
}

async function salvageLabels(storage: KeyValueStorage, name: CollectionName): Promise<Label[]> {
  return uniqBy(await salvageRecords<Label>(storage, name), (label) => getLabelKey(label.name));
}

function keepExistingId(labels: readonly Label[], id: string | undefined): string | undefined {
  return labels.some((label) => label.id === id) ? id : undefined;
}

/** Holds the notes, reminders and activities of a lead whose own record is unreadable. */
function createSubstituteLead(id: string, index: number, now: number): Lead {
  const createdAt = toTimestamp(now);
  const timestamps = { createdAt, updatedAt: createdAt, statusChangedAt: createdAt };
  const firstName = `Recovered lead ${index + 1}`;
  return { id, firstName, priority: 'medium', status: 'new', ...timestamps };
}

/** Returns every readable record, with no dangling reference. Writes nothing. */
export async function salvageDataSet(
  storage: KeyValueStorage,
  defaultSettings: Settings,
  now: number,
): Promise<DataSet> {
  const storedLeads = await salvageRecords<Lead>(storage, 'leads');
  const notes = await salvageRecords<Note>(storage, 'notes');
  const reminders = await salvageRecords<Reminder>(storage, 'reminders');
  const activities = await salvageRecords<Activity>(storage, 'activities');
  const sources = await salvageLabels(storage, 'sources');
  const categories = await salvageLabels(storage, 'categories');
  const [settings = defaultSettings] = await salvageRecords<Settings>(storage, 'settings');

  const missingLeadIds = new Set(
    [...notes, ...reminders, ...activities].map(({ leadId }) => leadId),
  );
  for (const lead of storedLeads) missingLeadIds.delete(lead.id);
  const leads = [
    ...storedLeads.map((lead) => ({
      ...lead,
      sourceId: keepExistingId(sources, lead.sourceId),
      categoryId: keepExistingId(categories, lead.categoryId),
    })),
    ...[...missingLeadIds].map((id, index) => createSubstituteLead(id, index, now)),
  ];
  return { leads, notes, reminders, activities, sources, categories, settings };
}
