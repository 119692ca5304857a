import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { countItemsDueBefore } from '@/domain/agenda';
import { useAppState } from '@/hooks/use-app-state';
import { TAB_BAR_HEIGHT, useBottomMargin } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import type { TabParameters } from './routes';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabParameters, { selected: IconName; unselected: IconName }> = {
  Dashboard: { selected: 'grid', unselected: 'grid-outline' },
  Leads: { selected: 'people', unselected: 'people-outline' },
  Reminders: { selected: 'alarm', unselected: 'alarm-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

function Badge({ count }: { count: number }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw`absolute left-1/2 top-1 ml-0.5 min-w-4.5 items-center rounded-full bg-badge px-1 py-px`}
    >
      <Text variant="caption" color="onTabBar" maxFontSizeMultiplier={1}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface TabProps {
  name: keyof TabParameters;
  isSelected: boolean;
  overdueCount: number;
  onPress: () => void;
}

function Tab({ name, isSelected, overdueCount, onPress }: TabProps): ReactNode {
  const { tw } = useTheme();
  const color = isSelected ? 'onTabBar' : 'onTabBarSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={overdueCount > 0 ? `${name}, ${overdueCount} overdue` : name}
      onPress={onPress}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      style={tw.style(
        'grow items-center justify-center gap-0.5 rounded-full px-1',
        isSelected && 'bg-tab-bar-selection',
      )}
    >
      <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.1}>
        {name}
      </Text>
      {overdueCount > 0 && <Badge count={overdueCount} />}
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { tw, colors } = useTheme();
  const bottom = useBottomMargin();
  const overdueCount = useAppState(({ database, now }) => countItemsDueBefore(database, now));
  return (
    <>
      {/* Hides the strip of content that would scroll into view below the capsule. */}
      <View
        style={[
          tw`absolute inset-x-0 bottom-0 bg-background`,
          { height: bottom + TAB_BAR_HEIGHT / 2 },
        ]}
      />
      <View
        role="tablist"
        style={[
          tw`absolute inset-x-3.5 flex-row rounded-full bg-tab-bar-surface p-1.5`,
          { bottom, height: TAB_BAR_HEIGHT, boxShadow: `0 6px 16px ${colors.shadow}` },
        ]}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabParameters}
            isSelected={index === state.index}
            overdueCount={route.name === 'Reminders' ? overdueCount : 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
          />
        ))}
      </View>
    </>
  );
}
