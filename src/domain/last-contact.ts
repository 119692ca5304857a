import type { Activity } from './activity';
import { getRecordsOfLead, type Collection } from './collection';

export function isLoggedContact(activity: Activity): boolean {
  return activity.kind === 'contact_logged';
}

/** Maps each lead id to its latest logged contact, of any outcome, or completed call or meeting. */
export function indexLastContacts(activities: readonly Activity[]): Map<string, Activity> {
  const lastContacts = new Map<string, Activity>();
  for (const activity of activities) {
    if (!isLoggedContact(activity) && !activity.channel) continue;
    const lastContact = lastContacts.get(activity.leadId);
    if (!lastContact || activity.at >= lastContact.at) lastContacts.set(activity.leadId, activity);
  }
  return lastContacts;
}

export function findLastContact(
  activities: Collection<Activity>,
  leadId: string,
): Activity | undefined {
  return indexLastContacts(getRecordsOfLead(activities, leadId)).get(leadId);
}
