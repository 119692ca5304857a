export const LEAD_STATUSES = ['new', 'contacted', 'interested', 'converted', 'lost'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

export const PRIORITIES = ['low', 'medium', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const STATUS_NAMES: Record<LeadStatus, string> = {
  new: 'New',
  contacted: 'Contacted',
  interested: 'Interested',
  converted: 'Converted',
  lost: 'Lost',
};

export const PRIORITY_NAMES: Record<Priority, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** Every `…At` field of every record is a UTC timestamp in the format of `Date.toISOString`. */
export interface Lead {
  id: string;
  /** Empty when the lead is known by its company alone. */
  firstName: string;
  lastName?: string;
  company?: string;
  phone?: string;
  email?: string;
  sourceId?: string;
  categoryId?: string;
  priority: Priority;
  status: LeadStatus;
  estimatedValue?: number;
  nextFollowUpAt?: string;
  createdAt: string;
  updatedAt: string;
  statusChangedAt: string;
}

type LeadName = Pick<Lead, 'firstName' | 'lastName' | 'company'>;

export function isOpenStatus(status: LeadStatus): boolean {
  return status !== 'converted' && status !== 'lost';
}

export function getDisplayName({ firstName, lastName, company }: LeadName): string {
  if (!firstName) return company ?? '';
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Returns the identifying field that the display name omits, if there is one. */
export function getSecondaryName({ firstName, lastName, company }: LeadName): string | undefined {
  return firstName ? company : lastName;
}

/** Returns "Mara Lindqvist · Birch Ltd". */
export function describeLead(lead: LeadName): string {
  return [getDisplayName(lead), getSecondaryName(lead)].filter(Boolean).join(' · ');
}
