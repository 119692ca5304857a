import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { formatCount } from '@/domain/count-format';
import { filterLeads, RECENT_CONTACT_DAY_COUNT, type Attention } from '@/domain/lead-filter';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useOpenLeads } from '@/navigation/use-app-navigation';

interface AttentionRowProps {
  attention: Attention;
  title: string;
  icon: IconName;
}

function AttentionRow({ attention, title, icon }: AttentionRowProps): ReactNode {
  const openLeads = useOpenLeads();
  const database = useDatabase();
  const now = useNow();
  const leadCount = filterLeads(database, { attention }, now).length;
  if (leadCount === 0) return <ListRow icon="checkmark" title={title} value="None" />;
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      value={formatCount(leadCount, 'lead')}
      onPress={() => openLeads({ attention })}
    />
  );
}

/** Counts the open leads that have no follow-up or no recent contact. */
export function AttentionSection(): ReactNode {
  return (
    <>
      <SectionHeader title="Needs attention" />
      <RowCard>
        <AttentionRow attention="no-follow-up" title="No follow-up" icon="flag-outline" />
        <AttentionRow
          attention="no-recent-contact"
          title={`No contact for ${RECENT_CONTACT_DAY_COUNT} days`}
          icon="hourglass-outline"
        />
      </RowCard>
    </>
  );
}
