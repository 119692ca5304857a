import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import noop from 'lodash/noop';

import type { HapticsService } from '@/services/haptics';

export function createDeviceHaptics(): HapticsService {
  return {
    playConfirmation: () => {
      // A device without a vibrator may reject, which must not affect the confirmed action.
      impactAsync(ImpactFeedbackStyle.Light).catch(noop);
    },
  };
}
