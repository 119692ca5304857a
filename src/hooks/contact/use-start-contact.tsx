import { ContactLogSheet } from '@/components/contact/contact-log-sheet';
import { useOpenOverlay } from '@/components/ui/overlay';
import { showErrorToast } from '@/components/ui/toast';
import type { AgendaItem } from '@/domain/agenda';
import { getContactUrl, type LinkChannel } from '@/domain/contact-links';
import type { Lead } from '@/domain/lead';
import { useServices } from '@/hooks/use-services';
import { useSharedInstance } from '@/hooks/use-shared-instance';

/** iOS also reports a failure when the user cancels its call prompt, so these fit both cases. */
const OPEN_FAILED_MESSAGES: Record<LinkChannel, string> = {
  call: 'No app opened to make the call',
  sms: 'No app opened to send the text',
  email: 'No app opened to send the email',
};

type StartFunction = (lead: Lead, channel: LinkChannel, item?: AgendaItem) => Promise<void>;

/** Returns a function that replaces the pending subscription, so that one return opens one sheet. */
function createSubscriptionSlot(): (unsubscribe?: () => void) => void {
  let unsubscribePrevious: (() => void) | undefined;
  return (unsubscribe) => {
    unsubscribePrevious?.();
    unsubscribePrevious = unsubscribe;
  };
}

/** Opens the dialer, SMS or mail app, and the contact log when the user comes back. */
export function useStartContact(): StartFunction {
  const { links, system } = useServices();
  const openOverlay = useOpenOverlay();
  const setPendingLog = useSharedInstance(createSubscriptionSlot);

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
