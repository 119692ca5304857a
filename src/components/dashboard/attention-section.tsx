import type { ReactNode } from 'react';

import { ATTENTION_NAMES } from '@/components/lead/attention-names';
import { RowCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { listLeadsNeedingAttention, type Attention } from '@/domain/attention';
import { formatCount } from '@/domain/count-format';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useOpenLeads } from '@/navigation/use-app-navigation';

interface AttentionRowProps {
  attention: Attention;
  icon: IconName;
}

function AttentionRow({ attention, icon }: AttentionRowProps): ReactNode {
  const openLeads = useOpenLeads();
  const database = useDatabase();
  const now = useNow();
  const title = ATTENTION_NAMES[attention];
  const leadCount = listLeadsNeedingAttention(database, attention, now).length;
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
        <AttentionRow attention="no-follow-up" icon="flag-outline" />
        <AttentionRow attention="no-recent-contact" icon="hourglass-outline" />
      </RowCard>
    </>
  );
}
