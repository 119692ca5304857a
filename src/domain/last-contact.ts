import type { Activity } from './activity';
import type { Collection, Partition } from './collection';
import { memoizeByReference } from './memoize';

export function isLoggedContact(activity: Activity): boolean {
  return activity.kind === 'contact_logged';
}

const listPartitionContacts = memoizeByReference((partition: Partition<Activity>): Activity[] =>
  partition.filter((activity) => isLoggedContact(activity) || activity.channel),
);

/** Maps each lead id to its latest logged contact, of any outcome, or completed call or meeting. */
export const getLastContactsByLeadId = memoizeByReference(
  (activities: Collection<Activity>): ReadonlyMap<string, Activity> => {
    const lastContacts = new Map<string, Activity>();
    for (const partition of activities) {
      for (const contact of listPartitionContacts(partition)) {
        const lastContact = lastContacts.get(contact.leadId);
        if (!lastContact || contact.at >= lastContact.at) lastContacts.set(contact.leadId, contact);
      }
    }
    return lastContacts;
  },
);
