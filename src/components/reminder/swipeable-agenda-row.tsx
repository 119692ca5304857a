import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { AgendaItem } from '@/domain/agenda';
import { useAgendaActions } from '@/hooks/reminder/use-agenda-actions';
import { useTheme } from '@/theme/theme';

import { AgendaRow } from './agenda-row';

const SWIPE_THRESHOLD = 72;

const PANELS = {
  done: { label: 'Done', icon: 'checkmark', background: 'primary', color: 'onPrimary' },
  delete: { label: 'Delete', icon: 'trash-outline', background: 'error', color: 'onError' },
} as const;

function SwipePanel({ action }: { action: keyof typeof PANELS }): ReactNode {
  const { tw } = useTheme();
  const { label, icon, background, color } = PANELS[action];
  return (
    <View aria-hidden style={tw.style(`w-24 items-center justify-center gap-0.5 bg-${background}`)}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** A swipe to the right marks the item done; a swipe to the left deletes it. */
export function SwipeableAgendaRow({ item }: { item: AgendaItem }): ReactNode {
  const { completeOccurrence, deleteAgendaItem } = useAgendaActions();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list reuses this row for another item, so the swipe must not outlast its action.
  function handleSwipe(direction: SwipeDirection): void {
    const applyAction = direction === SwipeDirection.RIGHT ? completeOccurrence : deleteAgendaItem;
    void applyAction(item).then(() => {
      swipeableRef.current?.reset();
      // `reset` leaves the tap-to-close gesture on, which would block the row's buttons.
      swipeableRef.current?.close();
    });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <SwipePanel action="done" />}
      renderRightActions={() => <SwipePanel action="delete" />}
      onSwipeableWillOpen={handleSwipe}
    >
      <AgendaRow item={item} />
    </Swipeable>
  );
}
