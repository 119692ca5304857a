import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useTabBarClearance } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

export const ADD_BUTTON_SIZE = 56;

/** The round button that floats above the tab bar. */
export function AddLeadButton(): ReactNode {
  const { tw, colors } = useTheme();
  const navigation = useAppNavigation();
  const bottom = useTabBarClearance();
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
