import { usePreventRemove } from '@react-navigation/native';

import { useDialogs } from '@/components/ui/use-dialogs';
import { useAppNavigation } from '@/navigation/use-app-navigation';

/** Covers every way to leave the screen: its own button, Android's back button and the iOS swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useAppNavigation();
  const { confirmDiscard } = useDialogs();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then(
      (shouldDiscard) => shouldDiscard && navigation.dispatch(data.action),
    );
  });
}
