import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { useToastMargin } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useTabBarClearance } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

export const ADD_BUTTON_SIZE = 56;

const TOAST_GAP = 12;

/** The round button that floats above the tab bar. */
export function AddLeadButton(): ReactNode {
  const { tw, colors } = useTheme();
  const navigation = useAppNavigation();
  const bottom = useTabBarClearance();
  useToastMargin(useIsFocused() ? ADD_BUTTON_SIZE + TOAST_GAP : 0);
  return (
    <Touchable
      label="Add lead"
      onPress={() => navigation.navigate('LeadForm')}
      style={[
        tw`absolute right-5 items-center justify-center rounded-full bg-primary`,
        { bottom, width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE },
        { boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}
