import { storeBilling } from '@modules/store-billing';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceStore } from './deviceStore';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@modules/store-billing', () => ({ storeBilling: { getPurchases: jest.fn(async () => []) } }));

test('the store is asked about the configured product', async () => {
  Constants.expoConfig.extra = { premiumProductId: 'monthly', playLicenseKey: 'key' };
  await deviceStore().getStatus();
  expect(storeBilling.getPurchases).toHaveBeenCalledWith('monthly', 'key');
});

test('Android sells nothing that it could not verify', () => {
  Constants.expoConfig.extra = { premiumProductId: 'monthly', playLicenseKey: '' };
  expect(deviceStore() !== undefined).toBe(Platform.OS === 'ios');
});
