import type { ReactNode } from 'react';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      size={20}
      color="textSecondary"
      label="Clear search"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      isSubtle
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="textSecondary" />}
      trailing={props.value ? clearButton : undefined}
    />
  );
}
