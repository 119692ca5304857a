import { Linking } from 'react-native';

import type { LinkService } from '@/services/links';

export function createDeviceLinks(): LinkService {
  return {
    // `canOpenURL` is not consulted: it returns false for schemes that the manifest does not list.
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
