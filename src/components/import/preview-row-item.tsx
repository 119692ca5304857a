import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailLine } from '@/components/lead/detail-line';
import { LeadAvatar } from '@/components/lead/lead-avatar';
import { StatusPill } from '@/components/lead/status-pill';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-format';
import type { ImportedLead } from '@/domain/imported-lead';
import { getDisplayName, getSecondaryName } from '@/domain/lead';
import type { PreviewRow, RowGroupName } from '@/formats/import/preview';
import { describeDuplicate } from '@/formats/import/preview-messages';
import type { ImportTable } from '@/formats/import/table';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter, useMoneyFormatter } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

function NewLeadItem({ lead }: { lead: ImportedLead }): ReactNode {
  const { tw } = useTheme();
  const now = useNow();
  const { formatDay } = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const isTextLarge = useIsTextLarge();
  const name = getDisplayName(lead);
  const { estimatedValue, nextFollowUpAt, notes } = lead;
  const phoneOrEmail = lead.phone ?? lead.email;
  return (
    <View accessible style={tw`flex-row gap-3 px-4 py-3`}>
      {!isTextLarge && <LeadAvatar name={name} />}
      <View style={tw`flex-1 justify-center`}>
        <View style={tw.style('items-start', isTextLarge ? 'gap-1 pb-1' : 'flex-row gap-2')}>
          <Text variant="rowTitle" numberOfLines={2} style={!isTextLarge && tw`flex-1 pt-0.5`}>
            {name}
          </Text>
          <StatusPill status={lead.status} />
        </View>
        <DetailLine
          numberOfLines={2}
          parts={[getSecondaryName(lead), phoneOrEmail !== name && phoneOrEmail]}
        />
        <DetailLine
          numberOfLines={2}
          parts={[
            estimatedValue !== undefined && formatMoney(estimatedValue),
            nextFollowUpAt && formatDay(Date.parse(nextFollowUpAt), now),
            notes.length > 0 && formatCount(notes.length, 'note'),
          ]}
        />
      </View>
    </View>
  );
}

interface PreviewRowItemProps {
  row: PreviewRow;
  rowNoun: ImportTable['rowNoun'];
  groupName: RowGroupName;
}

export function PreviewRowItem({ row, rowNoun, groupName }: PreviewRowItemProps): ReactNode {
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { lead, duplicate, rowNumber } = row;
  if (groupName === 'new' && lead) return <NewLeadItem lead={lead} />;

  const isDuplicate = groupName === 'duplicates' && duplicate !== undefined;
  const messages = isDuplicate ? [describeDuplicate(duplicate, rowNoun)] : row.problems;
  const icon = isDuplicate ? (
    <IconTile name="copy-outline" shape="circle" size={40} />
  ) : (
    <IconTile
      name={lead ? 'alert' : 'close'}
      tone={lead ? 'warning' : 'error'}
      shape="circle"
      size={40}
    />
  );
  return (
    <View accessible style={tw`flex-row gap-3 px-4 py-3`}>
      {!isTextLarge && icon}
      <View style={tw`flex-1 justify-center gap-0.5`}>
        <Text variant="rowTitle" numberOfLines={2}>
          {compact([`${rowNoun} ${rowNumber}`, lead && getDisplayName(lead)]).join(' · ')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {messages.join('\n')}
        </Text>
      </View>
    </View>
  );
}
