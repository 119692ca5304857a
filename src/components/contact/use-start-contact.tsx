import { useOpenOverlay } from '@/components/ui/overlay';
import { showErrorToast } from '@/components/ui/toast';
import type { AgendaItem } from '@/domain/agenda';
import { getContactUrl, type LinkChannel } from '@/domain/contact-links';
import type { Lead } from '@/domain/lead';
import { useServices } from '@/hooks/use-services';

import { ContactLogSheet } from './contact-log-sheet';

/** iOS also reports a failure when the user cancels its call prompt, so these fit both cases. */
const OPEN_FAILED_MESSAGES: Record<LinkChannel, string> = {
  call: 'No app opened to make the call',
  sms: 'No app opened to send the text',
  email: 'No app opened to send the email',
};

type StartFunction = (lead: Lead, channel: LinkChannel, item?: AgendaItem) => Promise<void>;

/** Cancels the wait for the previous contact, so that a return to the app opens one sheet. */
let cancelPendingLog: (() => void) | undefined;

function setPendingLog(cancel?: () => void): void {
  cancelPendingLog?.();
  cancelPendingLog = cancel;
}

/** Opens the dialer, SMS or mail app, and the contact log when the user comes back. */
export function useStartContact(): StartFunction {
  const { links, system } = useServices();
  const openOverlay = useOpenOverlay();

  return async (lead, channel, item) => {
    const url = getContactUrl(lead, channel);
    if (!url) return;
    setPendingLog(
      system.subscribeToForeground(() => {
        setPendingLog();
        openOverlay(<ContactLogSheet lead={lead} startedChannel={channel} startedItem={item} />);
      }),
    );
    await links.openUrl(url).catch(() => {
      setPendingLog();
      showErrorToast(OPEN_FAILED_MESSAGES[channel]);
    });
  };
}
