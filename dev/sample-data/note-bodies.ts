import type { LeadStatus } from '@/domain/lead';

import type { Random } from './random';

/** Each `{name}` is replaced by a value from `PLACEHOLDER_VALUES`. */
const SENTENCES_BY_STATUS: Record<LeadStatus, readonly string[]> = {
  new: [
    'Asked about {topic} and what it would cost.',
    'Heard about us from their {person}, who was pleased with how it went.',
    'Looking around {area}, ideally before {month}.',
    'Enquiry came in late on {weekday}; sounds keen but has no budget yet.',
    'Met briefly at the networking breakfast and swapped cards.',
    'Has used another firm before and found them slow to reply.',
  ],
  contacted: [
    'Good first chat about {topic}. Wants something in writing.',
    'Budget is around {amount}, with a little room for the right option.',
    'Needs to talk it over with their {person} before going further.',
    'Current contract runs until {month}, so there is no rush.',
    'Sent the brochure and two recent examples from {area}.',
    'Busy until {weekday}. Asked me to try again then.',
  ],
  interested: [
    'Went through the quote line by line. The only sticking point is {topic}.',
    'Comparing us with one other firm, who came in at {amount}.',
    'Visit went well. Their {person} had questions about {topic}.',
    'Would like to start in {month} if the paperwork is ready.',
    'Asked for a revised proposal with staged payments.',
    'Wants a reference from a client near {area}.',
  ],
  converted: [
    'Signed on {weekday}. Deposit of {amount} is on its way.',
    'Agreed terms, starting in {month}. Send the welcome pack.',
    'Very happy with the outcome and offered to introduce their {person}.',
    'Paperwork complete. Review {topic} again in {month}.',
  ],
  lost: [
    'Went with a cheaper offer at {amount}. Parted on good terms.',
    'Plans are on hold until at least {month}.',
    'Decided to stay in {area} for now.',
    'Their {person} was not convinced about {topic}.',
  ],
};

const PREFERENCES = [
  'Prefers mornings.',
  'Best reached after 4pm.',
  'Text first, rarely picks up unknown numbers.',
  'Likes a short email summary after each call.',
  'Never call on {weekday}.',
  'Parking is round the back; ring the side bell.',
  'Copy in their {person} on anything about money.',
  'Meet at the café by the station next time ☕',
  'To do:\n- check {topic}\n- confirm {weekday}',
];

const PLACEHOLDER_VALUES: Record<string, readonly string[]> = {
  topic: ['the valuation', 'fees', 'the survey', 'insurance', 'timing', 'the lease', 'financing'],
  person: ['partner', 'accountant', 'sister', 'neighbour', 'solicitor', 'business partner'],
  area: ['Didsbury', 'Clifton', 'Headingley', 'Leith', 'Moseley', 'Walthamstow', 'Pontcanna'],
  month: ['February', 'March', 'April', 'June', 'September', 'November'],
  weekday: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'],
  amount: ['£750', '£1,200', '£2,500', '£4,000', '£6,800', '£9,500', '£15k'],
};

/** Returns a note about a lead that has `status` at the time of writing. */
export function createNoteBody(random: Random, status: LeadStatus): string {
  const drawSentence = (): string => random.drawItem(SENTENCES_BY_STATUS[status]);
  const sentences = new Set([drawSentence()]);
  if (random.drawBoolean(0.5)) sentences.add(drawSentence());
  if (random.drawBoolean(0.45)) sentences.add(random.drawItem(PREFERENCES));
  return [...sentences]
    .join(' ')
    .replace(/\{(\w+)\}/g, (_, name: string) => random.drawItem(PLACEHOLDER_VALUES[name] ?? []));
}
