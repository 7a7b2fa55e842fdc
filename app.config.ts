import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Daily Life Organizer',
  slug: 'daily-life-organizer',
  scheme: 'dailyorganizer',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { reactCompiler: true },
};

export default config;
