import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { formatCount, formatInteger } from '@/domain/count-format';
import { groupPreviewRows, type ImportPreview } from '@/formats/import/preview';
import type { ImportDraft } from '@/hooks/import/use-import-draft';
import { useTheme } from '@/theme/theme';

interface PreviewHeroProps {
  draft: ImportDraft;
  preview: ImportPreview;
  leadCount: number;
}

export function PreviewHero({ draft, preview, leadCount }: PreviewHeroProps): ReactNode {
  const { tw } = useTheme();
  const { duplicates, problems } = groupPreviewRows(preview);
  const duplicateOutcome = draft.includesDuplicates ? 'included' : 'skipped';
  const rowNoun = draft.table.rowNoun.toLowerCase();
  const summaryParts = compact([
    duplicates.length > 0 && `${formatCount(duplicates.length, 'duplicate')} ${duplicateOutcome}`,
    problems.length > 0 && `${formatCount(problems.length, rowNoun)} to check`,
  ]);
  return (
    <HeroCard>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
        <Text variant="hero" color="onHero">
          {formatInteger(leadCount)}
        </Text>
        <Text variant="rowTitle" color="onHero">
          {leadCount === 1 ? 'lead' : 'leads'} ready to import
        </Text>
      </View>
      <Text variant="secondary" color="onHeroSecondary">
        {summaryParts.join(' · ') || 'No duplicates or problems'}
      </Text>
    </HeroCard>
  );
}
