import { endOfDay } from 'date-fns/endOfDay';
import flatten from 'lodash/flatten';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sumBy from 'lodash/sumBy';

import { getPartition, getRecordsOfLead, type Collection } from './collection';
import type { Database } from './database';
import type { Lead } from './lead';
import { memoizeByReference } from './memoize';
import { isRepeating } from './recurrence';
import { getCurrentDueAt, type Reminder, type ReminderType } from './reminder';

/** Identifies one occurrence of an agenda item. */
export interface Occurrence {
  /** The id of the reminder, or of the lead for a follow-up that has no reminder. */
  id: string;
  leadId: string;
  /** Epoch milliseconds. */
  dueTime: number;
}

/** An open reminder, or a lead's follow-up that no open reminder shares. */
export interface AgendaItem extends Occurrence {
  lead: Lead;
  reminder?: Reminder;
}

export interface AgendaSections {
  overdue: AgendaItem[];
  today: AgendaItem[];
  upcoming: AgendaItem[];
}

type AgendaSource = Pick<Database, 'leads' | 'reminders'>;

function compareDueTimes(first: AgendaItem, second: AgendaItem): number {
  return first.dueTime - second.dueTime;
}

/** Returns the agenda of `leads` and their `reminders`, earliest first. */
function buildAgenda(leads: readonly Lead[], reminders: readonly Reminder[]): AgendaItem[] {
  const leadsById = new Map(leads.map((lead) => [lead.id, lead]));
  const leadsWithSharedFollowUp = new Set<Lead>();
  const items: AgendaItem[] = [];

  for (const reminder of reminders) {
    const lead = leadsById.get(reminder.leadId);
    if (reminder.done || !lead) continue;
    const dueAt = getCurrentDueAt(reminder);
    if (dueAt === lead.nextFollowUpAt) leadsWithSharedFollowUp.add(lead);
    items.push({ id: reminder.id, leadId: lead.id, dueTime: Date.parse(dueAt), lead, reminder });
  }
  for (const lead of leads) {
    if (!lead.nextFollowUpAt || leadsWithSharedFollowUp.has(lead)) continue;
    items.push({ id: lead.id, leadId: lead.id, dueTime: Date.parse(lead.nextFollowUpAt), lead });
  }
  return items.sort(compareDueTimes);
}

export const buildPartitionAgenda = memoizeByReference(buildAgenda);

function listPartitionAgendas({ leads, reminders }: AgendaSource): AgendaItem[][] {
  return leads.map((partition, index) =>
    buildPartitionAgenda(partition, getPartition(reminders, index)),
  );
}

const mergePartitionAgendas = memoizeByReference(
  (leads: Collection<Lead>, reminders: Collection<Reminder>): readonly AgendaItem[] =>
    flatten(listPartitionAgendas({ leads, reminders })).sort(compareDueTimes),
);

/** Returns the whole agenda, earliest first. The result is cached. */
export function getAgenda({ leads, reminders }: AgendaSource): readonly AgendaItem[] {
  return mergePartitionAgendas(leads, reminders);
}

export function getLeadAgenda({ leads, reminders }: AgendaSource, leadId: string): AgendaItem[] {
  return buildAgenda(getRecordsOfLead(leads, leadId), getRecordsOfLead(reminders, leadId));
}

/** Maps each lead id to the lead's next follow-up, which is its earliest item, in due order. */
export const getNextItemsByLeadId = memoizeByReference(
  (agenda: readonly AgendaItem[]): ReadonlyMap<string, AgendaItem> => {
    const nextItems = new Map<string, AgendaItem>();
    for (const item of agenda) {
      if (!nextItems.has(item.leadId)) nextItems.set(item.leadId, item);
    }
    return nextItems;
  },
);

function getIndexAtTime(agenda: readonly AgendaItem[], time: number): number {
  return sortedIndexBy<{ dueTime: number }>(agenda, { dueTime: time }, (item) => item.dueTime);
}

/** Cheaper than `getAgenda` right after an edit, since it does not merge the partitions. */
export function countItemsDueBefore(source: AgendaSource, time: number): number {
  return sumBy(listPartitionAgendas(source), (agenda) => getIndexAtTime(agenda, time));
}

export function hasAgendaItems(source: AgendaSource): boolean {
  return listPartitionAgendas(source).some((agenda) => agenda.length > 0);
}

/** Returns the earliest due time from `now` on, or Infinity. */
export function getNextDueTime(source: AgendaSource, now: number): number {
  const dueTimes = listPartitionAgendas(source).map(
    (agenda) => agenda[getIndexAtTime(agenda, now)]?.dueTime ?? Infinity,
  );
  return Math.min(...dueTimes);
}

export function splitAgenda(agenda: readonly AgendaItem[], now: number): AgendaSections {
  const todayIndex = getIndexAtTime(agenda, now);
  const upcomingIndex = getIndexAtTime(agenda, endOfDay(now).getTime() + 1);
  return {
    overdue: agenda.slice(0, todayIndex),
    today: agenda.slice(todayIndex, upcomingIndex),
    upcoming: agenda.slice(upcomingIndex),
  };
}

export function getItemType(item: Pick<AgendaItem, 'reminder'>): ReminderType {
  return item.reminder?.type ?? 'followup';
}

/** Returns the item of `occurrence`, unless that occurrence was completed, moved or deleted. */
export function findOpenItem(source: AgendaSource, occurrence: Occurrence): AgendaItem | undefined {
  const item = getLeadAgenda(source, occurrence.leadId).find(({ id }) => id === occurrence.id);
  if (!item) return undefined;
  const isOpen = isRepeating(item.reminder)
    ? occurrence.dueTime >= item.dueTime
    : occurrence.dueTime === item.dueTime;
  return isOpen ? item : undefined;
}
