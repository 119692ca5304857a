import sortBy from 'lodash/sortBy';

const MINUTE_MS = 60_000;

/** What the app should hold, in plain lists. It shares no code with the app. */
export function createModel() {
  return { leads: [], notes: [], reminders: [] };
}

export function getDueTime(reminder) {
  return reminder.snoozeTime ?? reminder.dueTime;
}

export function findModelLead(model, leadId) {
  return model.leads.find(({ id }) => id === leadId);
}

export function listOpenReminders(model, leadId?) {
  return model.reminders.filter(
    (reminder) => !reminder.done && (!leadId || reminder.leadId === leadId),
  );
}

export function findSharingReminder(model, lead) {
  return listOpenReminders(model, lead.id).find(
    (reminder) => getDueTime(reminder) === lead.followUpTime,
  );
}

export function listModelItems(model) {
  const followUpLeads = model.leads.filter(
    (lead) => lead.followUpTime && !findSharingReminder(model, lead),
  );
  return [
    ...listOpenReminders(model).map((reminder) => ({
      id: reminder.id,
      leadId: reminder.leadId,
      dueTime: getDueTime(reminder),
      reminder,
    })),
    ...followUpLeads.map(({ id, followUpTime }) => ({ id, leadId: id, dueTime: followUpTime })),
  ];
}

/** Steps through the series one occurrence at a time. */
export function listOccurrencesAfter(reminder, time, count) {
  const occurrences = [];
  const date = new Date(reminder.dueTime);
  while (occurrences.length < count) {
    date.setDate(date.getDate() + (reminder.repeat === 'daily' ? 1 : 7));
    if (date.getTime() > time) occurrences.push(date.getTime());
  }
  return occurrences;
}

function listFutureFireTimes({ dueTime, reminder }, now, count) {
  const offsetMs = (reminder?.offsetMin ?? 0) * MINUTE_MS;
  const firstFireTime = reminder?.snoozeTime ?? dueTime - offsetMs;
  const isRepeating = reminder && reminder.repeat !== 'none';
  const laterTimes = isRepeating
    ? listOccurrencesAfter(reminder, Math.max(dueTime, now + offsetMs), count)
    : [];
  return [firstFireTime, ...laterTimes.map((time) => time - offsetMs)].filter((time) => time > now);
}

/** The refill request has the time of the first omitted alert, so it needs no special case. */
export function listExpectedFireTimes(model, now, maxCount) {
  const fireTimes = listModelItems(model).flatMap((item) =>
    listFutureFireTimes(item, now, maxCount),
  );
  return sortBy(fireTimes).slice(0, maxCount);
}

/** Converts the app's data to the shape of the model. */
export function convertToModel({ leads, notes, reminders, activities }) {
  const parseTime = (timestamp) => timestamp && Date.parse(timestamp);
  return sortModel({
    leads: leads.map(({ id, firstName, status, nextFollowUpAt }) => ({
      id,
      firstName,
      status,
      followUpTime: parseTime(nextFollowUpAt),
      activityCount: activities.filter(({ leadId }) => leadId === id).length,
    })),
    notes: notes.map(({ leadId, body }) => ({ leadId, body })),
    reminders: reminders.map(({ id, leadId, dueAt, offsetMin, repeat, done, snoozedUntil }) => ({
      id,
      leadId,
      dueTime: parseTime(dueAt),
      offsetMin,
      repeat,
      done,
      snoozeTime: parseTime(snoozedUntil),
    })),
  });
}

export function sortModel({ leads, notes, reminders }) {
  return {
    leads: sortBy(leads, 'id'),
    notes: sortBy(notes, 'body'),
    reminders: sortBy(reminders, 'id'),
  };
}
