import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useOpenOverlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { IMPORT_FIELD_NAMES } from '@/formats/import/import-field';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { FieldSheet, type ColumnFieldProps } from './field-sheet';

export function ColumnRow(props: ColumnFieldProps): ReactNode {
  const { header, sample, field } = props;
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const openOverlay = useOpenOverlay();

  return (
    <View
      style={tw.style(
        'px-4 py-2.5',
        isTextLarge ? 'items-start gap-1' : 'flex-row items-center gap-3',
      )}
    >
      <View style={isTextLarge ? tw`self-stretch` : tw`flex-1`}>
        <Text
          variant="bodyStrong"
          color={field === 'ignored' ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {header}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {sample}
        </Text>
      </View>
      <Chip
        label={IMPORT_FIELD_NAMES[field]}
        accessibilityLabel={`Column ${header}: ${IMPORT_FIELD_NAMES[field]}`}
        isSelected={field !== 'unmapped' && field !== 'ignored'}
        trailingIcon="chevron-down"
        onPress={() => openOverlay(<FieldSheet {...props} />)}
      />
    </View>
  );
}
