import Constants from 'expo-constants';
import { Dimensions, Platform } from 'react-native';
import { currentLanguage, deviceLocale } from './language';

/** What a support ticket says about this app and device. */
export function appInfo(): Record<string, string> {
  const { width, height } = Dimensions.get('window');
  return {
    app_version: Constants.expoConfig?.version ?? '',
    platform: Platform.OS === 'web' ? 'web' : `${Platform.OS} ${Platform.Version}`,
    device: Constants.deviceName ?? '',
    screen: `${Math.round(width)}×${Math.round(height)}`,
    language: currentLanguage(),
    locale: deviceLocale(),
  };
}
