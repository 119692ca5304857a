import remove from 'lodash/remove';

import { LEAD_STATUSES } from '@/domain/lead';
import {
  completeItem,
  deleteItem,
  snoozeItem,
  snoozeOverdueItems,
} from '@/domain/operations/agenda-operations';
import { logContact } from '@/domain/operations/contact-operations';
import { deleteLeads, saveLead } from '@/domain/operations/lead-operations';
import { addNote, deleteNote } from '@/domain/operations/note-operations';
import { saveReminder } from '@/domain/operations/reminder-operations';
import { changeStatus } from '@/domain/operations/status-operations';
import { OFFSET_CHOICES_MIN, REPEATS } from '@/domain/reminder';

import { findModelLead, findSharingReminder, listModelItems, listOpenReminders } from './model';
import {
  changeReminder,
  completeModelItem,
  findRepeatPastAlertTime,
  setDueTime,
  snoozeModelItem,
} from './reminder-rules';

// Each action changes `model` in place and returns the operation that should have that effect, or
// undefined if it does not apply.

const MAX_LEAD_COUNT = 12;

/** Times have random minutes, in the middle of the UTC day, far from any daylight-saving gap. */
function drawTime(random, minDayCount = -2) {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() + random.drawInteger(minDayCount, 6));
  return date.setUTCHours(12, random.drawInteger(0, 120), 0, 0);
}

function formatTime(time) {
  return time && new Date(time).toISOString();
}

function drawOptionalItem(random, items) {
  return items.length > 0 ? random.drawItem(items) : undefined;
}

function createSaveOperation({ id, leadId, dueTime, offsetMin, repeat }) {
  const fields = { type: 'call', dueAt: formatTime(dueTime), offsetMin, repeat };
  return saveReminder({ id, leadId, fields, isInCalendar: true });
}

function addLead({ model, random }) {
  if (model.leads.length >= MAX_LEAD_COUNT) return undefined;
  const followUpTime = random.drawBoolean(0.5) ? drawTime(random) : undefined;
  const lead = {
    id: random.createId(),
    firstName: 'Mara',
    status: 'new',
    followUpTime,
    activityCount: 1,
  };
  model.leads.push(lead);
  return saveLead({
    leadId: lead.id,
    fields: { firstName: 'Mara', nextFollowUpAt: formatTime(followUpTime) },
  });
}

const LEAD_ACTIONS = {
  editLead({ model, random }, lead) {
    const followUpTime = random.drawBoolean(0.8) ? drawTime(random) : undefined;
    const reminder = followUpTime !== lead.followUpTime && findSharingReminder(model, lead);
    const isSnoozedSeries = reminder?.snoozeTime && reminder.repeat !== 'none';
    if (isSnoozedSeries) reminder.snoozeTime = followUpTime ?? reminder.snoozeTime;
    else if (reminder && followUpTime) setDueTime(reminder, followUpTime);
    else if (reminder) remove(model.reminders, { id: reminder.id });
    Object.assign(lead, {
      firstName: random.createId(),
      followUpTime,
      activityCount: lead.activityCount + 1,
    });
    return saveLead({
      leadId: lead.id,
      fields: { firstName: lead.firstName, nextFollowUpAt: formatTime(followUpTime) },
    });
  },

  changeStatus({ model, random }, lead) {
    lead.status = random.drawItem(LEAD_STATUSES.filter((status) => status !== lead.status));
    lead.activityCount++;
    const shouldCancelReminders = lead.status === 'lost';
    if (shouldCancelReminders) {
      remove(model.reminders, { leadId: lead.id, done: false });
      lead.followUpTime = undefined;
    }
    return changeStatus({ leadId: lead.id, status: lead.status, shouldCancelReminders });
  },

  addNote({ model, random }, lead) {
    const body = random.createId();
    model.notes.push({ leadId: lead.id, body });
    lead.activityCount++;
    return addNote(lead.id, body);
  },

  deleteNote({ model, storedData }, lead) {
    const note = storedData.notes.find(({ leadId }) => leadId === lead.id);
    if (!note) return undefined;
    remove(model.notes, { body: note.body });
    return deleteNote(note);
  },

  addReminder({ model, random }, lead) {
    const dueTime = (random.drawBoolean(0.5) && lead.followUpTime) || drawTime(random);
    const reminder = {
      id: random.createId(),
      leadId: lead.id,
      offsetMin: random.drawItem(OFFSET_CHOICES_MIN),
      repeat: random.drawItem(['none', ...REPEATS]),
      done: false,
    };
    setDueTime(reminder, dueTime);
    reminder.snoozeTime ??= findRepeatPastAlertTime(reminder);
    model.reminders.push(reminder);
    lead.activityCount++;
    return createSaveOperation(reminder);
  },

  changeOffset({ model, random }, lead) {
    const reminder = drawOptionalItem(random, listOpenReminders(model, lead.id));
    if (!reminder) return undefined;
    const alertedTime = findRepeatPastAlertTime(reminder);
    changeReminder(model, reminder, () => {
      reminder.offsetMin = random.drawItem(OFFSET_CHOICES_MIN);
      setDueTime(reminder, reminder.dueTime);
      const missedTime = findRepeatPastAlertTime(reminder);
      if (missedTime !== alertedTime) reminder.snoozeTime ??= missedTime;
    });
    lead.activityCount++;
    return createSaveOperation(reminder);
  },

  deleteLead({ model, random }, lead) {
    if (random.drawBoolean(0.6)) return undefined;
    remove(model.leads, { id: lead.id });
    remove(model.notes, { leadId: lead.id });
    remove(model.reminders, { leadId: lead.id });
    return deleteLeads([lead.id]);
  },
};

const ITEM_ACTIONS = {
  completeItem({ model }, item) {
    completeModelItem(model, item);
    return completeItem(item);
  },

  snoozeItem({ model, random }, item) {
    const time = drawTime(random, 1);
    snoozeModelItem(model, item, time);
    return snoozeItem(item, time);
  },

  snoozeOverdueItems({ model, random }) {
    const time = drawTime(random, 1);
    const overdueItems = listModelItems(model).filter(({ dueTime }) => dueTime < Date.now());
    for (const item of overdueItems) snoozeModelItem(model, item, time);
    return snoozeOverdueItems(time);
  },

  deleteItem({ model }, item) {
    if (item.reminder)
      changeReminder(model, item.reminder, () => remove(model.reminders, { id: item.id }));
    else findModelLead(model, item.leadId).followUpTime = undefined;
    return deleteItem(item);
  },

  logCall({ model, random }, item) {
    completeModelItem(model, item);
    const lead = findModelLead(model, item.leadId);
    Object.assign(lead, {
      followUpTime: drawTime(random, 1),
      activityCount: lead.activityCount + 1,
    });
    const nextFollowUpAt = formatTime(lead.followUpTime);
    return logContact({
      leadId: lead.id,
      channel: 'call',
      outcome: 'spoke',
      status: lead.status,
      dueItem: item,
      nextFollowUpAt,
    });
  },
};

/** Returns a random operation, and whether the app offers Undo for it. */
export function drawUserAction(context) {
  const { model, random } = context;
  const lead = drawOptionalItem(random, model.leads);
  const item = drawOptionalItem(random, listModelItems(model));
  if (!lead || random.drawBoolean(0.1)) return { operation: addLead(context) };
  if (item && random.drawBoolean(0.3)) {
    return {
      operation: random.drawItem(Object.values(ITEM_ACTIONS))(context, item),
      isUndoable: true,
    };
  }
  return { operation: random.drawItem(Object.values(LEAD_ACTIONS))(context, lead) };
}
