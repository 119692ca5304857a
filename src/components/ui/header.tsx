import { useNavigation } from '@react-navigation/native';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

const GUTTER = 16;
const BUTTON_WIDTH = 44;
const BUTTON_GAP = 8;

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** `IconButton` elements. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 px-4 pb-3 pt-2`}>
      <View style={tw`flex-1`}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  /** Its first word is shown in the accent color. */
  title: string;
  /** `cancel` shows a cross, for a form. */
  backKind?: 'back' | 'cancel';
  /** `IconButton` elements. */
  children?: ReactNode;
}

export function StackHeader({ title, backKind = 'back', children }: StackHeaderProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const [firstWord, ...otherWords] = title.split(' ');
  // Equal side widths center the title. The leading side shrinks on a narrow screen.
  const sideWidth = Math.max(1, Children.toArray(children).length) * (BUTTON_WIDTH + BUTTON_GAP);
  const maxTitleWidth = useWindowDimensions().width - 2 * GUTTER - BUTTON_WIDTH - sideWidth;
  return (
    <View style={tw`flex-row items-center px-4 pb-3 pt-2`}>
      <View style={[tw`shrink`, { width: sideWidth }]}>
        <IconButton
          icon={backKind === 'cancel' ? 'close' : 'arrow-back'}
          label={backKind === 'cancel' ? 'Cancel' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        role="heading"
        variant="screenTitle"
        style={[tw`shrink-0 grow text-center`, { maxWidth: maxTitleWidth }]}
      >
        <Text variant="screenTitle" color="primary">
          {firstWord}
        </Text>
        {otherWords.map((word) => ` ${word}`).join('')}
      </Text>
      <View style={[tw`flex-row justify-end gap-2`, { width: sideWidth }]}>{children}</View>
    </View>
  );
}
