import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const PAGE = '#0a0a0c';

const config: ExpoConfig = {
  name: 'Airtime Wallet',
  slug: 'airtime-wallet',
  version,
  scheme: 'airtimewallet',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'ng.airtimewallet.app' },
  android: {
    package: 'ng.airtimewallet.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE },
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: PAGE },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PAGE }],
    'expo-secure-store',
    [
      'expo-contacts',
      { contactsPermission: 'Airtime Wallet reads only the contact that you pick to buy for.' },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
