import Constants from 'expo-constants';
import { Platform } from 'react-native';

function apiUrl(): string {
  const configured = Constants.expoConfig?.extra?.apiUrl as string | undefined;
  if (Platform.OS === 'web' && !__DEV__) return '';
  if (configured && (__DEV__ || configured.startsWith('https://'))) return configured;
  // A development build finds the server on the machine that runs Metro.
  if (__DEV__) return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:4000`;
  throw new Error('A release build needs API_URL, as an https address.');
}

export const buildSettings = Object.freeze({ apiUrl: apiUrl() });
