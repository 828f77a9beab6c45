import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Daykeep',
  slug: 'daykeep',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
};

export default config;
