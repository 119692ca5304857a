import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHANNEL_ICONS } from '@/components/contact/channel-icons';
import { DetailLine } from '@/components/lead/detail-line';
import { LeadAvatar } from '@/components/lead/lead-avatar';
import { StatusPill } from '@/components/lead/status-pill';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { CHANNEL_NAMES } from '@/domain/contact';
import { getContactUrl, type LinkChannel } from '@/domain/contact-links';
import { getLabelName } from '@/domain/label';
import { getDisplayName, getSecondaryName, PRIORITY_NAMES, type Lead } from '@/domain/lead';
import { useStartContact } from '@/hooks/contact/use-start-contact';
import { useDatabase } from '@/hooks/use-app-state';
import { useMoneyFormatter } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const LINK_CHANNELS: LinkChannel[] = ['call', 'sms', 'email'];

export function LeadSummaryCard({ lead }: { lead: Lead }): ReactNode {
  const { tw } = useTheme();
  const { sources, categories } = useDatabase();
  const formatMoney = useMoneyFormatter();
  const startContact = useStartContact();
  const isTextLarge = useIsTextLarge();
  const name = getDisplayName(lead);
  const value = lead.estimatedValue === undefined ? undefined : formatMoney(lead.estimatedValue);
  const primaryChannel = LINK_CHANNELS.find((channel) => getContactUrl(lead, channel));

  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        {!isTextLarge && <LeadAvatar name={name} size={52} />}
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5`}>
          <View style={tw`max-w-full`}>
            <Text selectable role="heading" variant="heading">
              {name}
            </Text>
            <DetailLine selectable parts={[getSecondaryName(lead), value]} />
          </View>
          <StatusPill status={lead.status} />
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {LINK_CHANNELS.map((channel) => (
          <Button
            key={channel}
            isCompact
            variant={channel === primaryChannel ? 'primary' : 'tonal'}
            icon={CHANNEL_ICONS[channel]}
            label={CHANNEL_NAMES[channel]}
            isDisabled={!getContactUrl(lead, channel)}
            onPress={() => startContact(lead, channel)}
            style={tw`grow px-2`}
          />
        ))}
      </View>
      <View style={tw`gap-0.5`}>
        <DetailLine
          selectable
          parts={lead.phone || lead.email ? [lead.phone, lead.email] : ['No phone or email yet']}
        />
        <DetailLine
          selectable
          parts={[
            `${PRIORITY_NAMES[lead.priority]} priority`,
            getLabelName(sources, lead.sourceId),
            getLabelName(categories, lead.categoryId),
          ]}
        />
      </View>
    </Card>
  );
}
