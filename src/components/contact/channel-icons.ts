import type { IconName } from '@/components/ui/icon';
import type { ContactChannel } from '@/domain/activity';

export const CHANNEL_ICONS: Record<ContactChannel, IconName> = {
  call: 'call',
  sms: 'chatbubble',
  email: 'mail',
  meeting: 'people',
};
