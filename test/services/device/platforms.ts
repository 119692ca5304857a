import { Platform } from 'react-native';

/** Defines `defineTests` only in the Jest project of `platform`. */
export function describeOn(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
