import type { IconName } from '@/components/ui/icon';
import type { LabelCollectionName } from '@/domain/label';

interface LabelTexts {
  singular: string;
  plural: string;
  icon: IconName;
  explanation: string;
}

export const LABEL_TEXTS: Record<LabelCollectionName, LabelTexts> = {
  sources: {
    singular: 'source',
    plural: 'sources',
    icon: 'git-branch-outline',
    explanation: 'A source says where a lead came from, such as Referral or Website.',
  },
  categories: {
    singular: 'category',
    plural: 'categories',
    icon: 'pricetags-outline',
    explanation: 'A category groups similar leads, such as Buyers or Renewals.',
  },
};
