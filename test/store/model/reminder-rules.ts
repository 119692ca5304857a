import { findModelLead, getDueTime, listOccurrencesAfter } from './model';

/** Runs `change`, and then moves or ends the follow-up if `reminder` shared it. */
export function changeReminder(model, reminder, change) {
  const lead = findModelLead(model, reminder.leadId);
  const isShared = lead.followUpTime === getDueTime(reminder);
  change();
  const isOpen = model.reminders.includes(reminder) && !reminder.done;
  if (isShared) lead.followUpTime = isOpen ? getDueTime(reminder) : undefined;
}

export function setDueTime(reminder, dueTime) {
  const isAlertMissed = dueTime > Date.now() && dueTime - reminder.offsetMin * 60_000 <= Date.now();
  Object.assign(reminder, { dueTime, snoozeTime: isAlertMissed ? dueTime : undefined });
}

/** Returns the next occurrence of an overdue series, if its early alert time has passed. */
export function findRepeatPastAlertTime(reminder) {
  if (reminder.repeat === 'none' || getDueTime(reminder) > Date.now()) return undefined;
  const [dueTime] = listOccurrencesAfter(reminder, Date.now(), 1);
  return dueTime - reminder.offsetMin * 60_000 <= Date.now() ? dueTime : undefined;
}

/** An occurrence that a snooze landed on is completed too. */
function getTimeAfterCompletion(reminder, dueTime) {
  const occurrences = listOccurrencesAfter(reminder, Date.now(), 30);
  return occurrences[occurrences.indexOf(dueTime) + 1];
}

export function completeModelItem(model, { leadId, reminder, dueTime }) {
  const lead = findModelLead(model, leadId);
  lead.activityCount++;
  if (!reminder) return void (lead.followUpTime = undefined);
  changeReminder(model, reminder, () => {
    reminder.snoozeTime = undefined;
    if (reminder.repeat === 'none') return void (reminder.done = true);
    reminder.dueTime = getTimeAfterCompletion(reminder, dueTime);
    const wasSuppressedBySnooze = reminder.dueTime < dueTime;
    if (wasSuppressedBySnooze) setDueTime(reminder, reminder.dueTime);
  });
}

export function snoozeModelItem(model, { leadId, reminder }, time) {
  if (reminder) changeReminder(model, reminder, () => (reminder.snoozeTime = time));
  else findModelLead(model, leadId).followUpTime = time;
}
