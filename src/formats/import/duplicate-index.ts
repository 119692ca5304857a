import { getDisplayName, type Lead } from '@/domain/lead';
import { getDigits, getPhoneSuffix, isSamePhone } from '@/domain/phone';
import { foldText } from '@/domain/text';

type Identity = Pick<Lead, 'firstName' | 'lastName' | 'company' | 'phone' | 'email'>;

export interface DuplicateMatch {
  field: 'email' | 'phone' | 'name';
  /** The display name of the earlier lead. */
  name: string;
  /** Set if the earlier lead is a row of the same file. */
  rowNumber?: number;
}

interface Entry {
  lead: Identity;
  rowNumber?: number;
}

/** Bounds the slow comparisons when many different numbers share a name and a suffix. */
const MAX_CANDIDATE_COUNT = 4;

/**
 * Two leads on one number match if a stored key of one is a lookup key of the other: the names
 * are equal, one is the other's first name, or one lead is named by its phone or email alone.
 */
function getNameKeys(lead: Identity): { stored: string[]; lookup: string[] } {
  if (lead.firstName === lead.phone || lead.firstName === lead.email) {
    return { stored: ['nameless', 'any'], lookup: ['any'] };
  }
  const fullName = foldText(getDisplayName(lead));
  const firstName = lead.firstName ? foldText(lead.firstName) : fullName;
  return {
    stored: [`full:${fullName}`, `first:${firstName}`, 'any'],
    lookup: [`full:${fullName}`, `full:${firstName}`, `first:${fullName}`, 'nameless'],
  };
}

function getNameAndCompanyKey({ firstName, lastName = '', company = '' }: Identity): string {
  return foldText(`${`${firstName} ${lastName}`.trim()}\n${company}`);
}

/** Finds an earlier lead for the same contact, in constant time. */
export class DuplicateIndex {
  private readonly entriesByEmail = new Map<string, Entry>();
  private readonly entriesByName = new Map<string, Entry>();
  private readonly entriesByDigits = new Map<string, Entry>();
  private readonly candidatesBySuffix = new Map<string, Entry[]>();

  constructor(private readonly regionCode: string | undefined) {}

  addLead(lead: Identity, rowNumber?: number): void {
    const entry = { lead, rowNumber };
    this.entriesByName.set(getNameAndCompanyKey(lead), entry);
    if (lead.email) this.entriesByEmail.set(lead.email.toLowerCase(), entry);
    if (!lead.phone) return;
    const [digits, suffix] = [getDigits(lead.phone), getPhoneSuffix(lead.phone)];
    for (const nameKey of getNameKeys(lead).stored) {
      this.entriesByDigits.set(`${digits} ${nameKey}`, entry);
      const candidates = this.candidatesBySuffix.get(`${suffix} ${nameKey}`) ?? [];
      if (candidates.length < MAX_CANDIDATE_COUNT) candidates.push(entry);
      this.candidatesBySuffix.set(`${suffix} ${nameKey}`, candidates);
    }
  }

  findMatch(lead: Identity): DuplicateMatch | undefined {
    const describeEntry = (
      field: DuplicateMatch['field'],
      entry: Entry | undefined,
    ): DuplicateMatch | undefined =>
      entry && { field, name: getDisplayName(entry.lead), rowNumber: entry.rowNumber };

    if (!lead.phone && !lead.email) {
      return describeEntry('name', this.entriesByName.get(getNameAndCompanyKey(lead)));
    }
    return (
      describeEntry('email', this.entriesByEmail.get(lead.email?.toLowerCase() ?? '')) ??
      describeEntry('phone', this.findByPhone(lead))
    );
  }

  private findByPhone(lead: Identity): Entry | undefined {
    const { phone } = lead;
    if (!phone) return undefined;
    const [digits, suffix] = [getDigits(phone), getPhoneSuffix(phone)];
    for (const nameKey of getNameKeys(lead).lookup) {
      const entry =
        this.entriesByDigits.get(`${digits} ${nameKey}`) ??
        this.candidatesBySuffix
          .get(`${suffix} ${nameKey}`)
          ?.find((candidate) => isSamePhone(phone, candidate.lead.phone ?? '', this.regionCode));
      if (entry) return entry;
    }
    return undefined;
  }
}
