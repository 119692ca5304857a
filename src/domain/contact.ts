import type { ContactChannel, ContactOutcome } from './activity';

export const CHANNEL_NAMES: Record<ContactChannel, string> = {
  call: 'Call',
  sms: 'SMS',
  email: 'Email',
  meeting: 'Meeting',
};

export const OUTCOME_NAMES: Record<ContactOutcome, string> = {
  spoke: 'Spoke',
  no_answer: 'No answer',
  left_message: 'Left message',
  sent: 'Sent',
  replied: 'Replied',
};
