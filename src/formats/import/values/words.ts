import type { LeadStatus, Priority } from '@/domain/lead';
import { getAliasKey, indexAliases } from '@/formats/import/aliases';

import type { Reading } from './reading';

const STATUSES_BY_ALIAS = indexAliases<LeadStatus>({
  new: `new, new lead, lead, open, created, not contacted, uncontacted, open - not contacted,
    prospect, prospecting, intake, to contact, contact in future, neu, offen, nouveau, nuevo, novo`,
  contacted: `contacted, working, working - contacted, attempted to contact, attempting contact,
    attempted, contact made, connected, in progress, called, emailed, follow-up, nurturing,
    kontaktiert, contacté, contactado`,
  interested: `interested, qualified, pre-qualified, sales qualified, open deal, opportunity,
    proposal, proposal made, proposal sent, quoted, quote sent, negotiation, negotiating,
    negotiations started, demo scheduled, meeting scheduled, interessiert, intéressé, interesado`,
  converted: `converted, closed - converted, won, closed won, customer, client, sold, signed,
    gewonnen, kunde, gagné, converti, ganado, convertido`,
  lost: `lost, lost lead, closed lost, closed - not converted, not converted, not interested,
    unqualified, not qualified, disqualified, junk, junk lead, dead, rejected, verloren,
    kein interesse, perdu, perdido`,
});

const PRIORITIES_BY_ALIAS = indexAliases<Priority>({
  low: 'low, lowest, l, cold, niedrig, basse, faible, baja, baixa',
  medium: 'medium, med, m, normal, warm, mittel, moyenne, media',
  high: 'high, highest, very high, h, hot, urgent, critical, hoch, haute, élevée, alta',
});

export function parseStatus(text: string): Reading<LeadStatus> {
  const value = STATUSES_BY_ALIAS.get(getAliasKey(text));
  return value ? { value } : { problem: 'isn’t a status that Leadline knows' };
}

/** A number is refused: 1 is the highest priority in some products and the lowest in others. */
export function parsePriority(text: string): Reading<Priority> {
  const value = PRIORITIES_BY_ALIAS.get(getAliasKey(text).replace(/priority$/, ''));
  return value ? { value } : { problem: 'isn’t low, medium or high' };
}
