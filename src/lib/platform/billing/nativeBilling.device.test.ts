import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';

import { nativeBilling } from './nativeBilling';

const listing = { productId: 'monthly', androidPackage: 'org.example.app', playLicenseKey: 'key' };
const paid = { id: '1', state: 'active', isVerified: true, isFinished: false };

function storeWith(...purchases) {
  const module = {
    getOffer: jest.fn(async () => ({ price: '₺49,99', period: 'P1M' })),
    purchase: jest.fn(async () => 'completed'),
    getPurchases: jest.fn(async () => purchases),
    finish: jest.fn(async () => undefined),
    sync: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  return { module, billing: nativeBilling(module, listing) };
}

test('the offer is the store’s own, and an unknown product means no store', async () => {
  const { module, billing } = storeWith();
  expect(await billing.getOffer()).toEqual({ price: '₺49,99', period: 'P1M' });
  expect(module.getOffer).toHaveBeenCalledWith('monthly');
  module.getOffer.mockResolvedValue(null);
  await expect(billing.getOffer()).rejects.toMatchObject({ problem: 'noStore' });
});

test.each([
  ['a verified, completed', paid, { active: true, pending: false }, ['1']],
  ['a finished', { ...paid, isFinished: true }, { active: true, pending: false }, []],
  ['an unverified', { ...paid, isVerified: false }, { active: false, pending: false }, []],
  ['a pending', { ...paid, state: 'pending' }, { active: false, pending: true }, []],
  ['an expired or refunded', { ...paid, state: 'ended' }, { active: false, pending: false }, ['1']],
])('%s purchase counts and is finished as it should', async (_, purchase, status, finished) => {
  const { module, billing } = storeWith(purchase);
  expect(await billing.getStatus()).toMatchObject(status);
  expect(await billing.finishPurchases()).toBe(finished.length > 0);
  expect(module.finish.mock.calls.flat()).toEqual(finished);
  expect(module.getPurchases).toHaveBeenCalledWith('monthly', 'key');
});

test('a purchase is believed only once the store lists it as verified', async () => {
  expect(await storeWith(paid).billing.purchase()).toMatchObject({ active: true });
  const forged = storeWith({ ...paid, isVerified: false });
  await expect(forged.billing.purchase()).rejects.toMatchObject({ problem: 'refused' });
});

test('a request for approval is pending, although the App Store lists nothing yet', async () => {
  const { module, billing } = storeWith();
  module.purchase.mockResolvedValue('pending');
  expect(await billing.purchase()).toMatchObject({ active: false, pending: true });
});

test.each([
  ['ERR_OFFLINE', 'offline'],
  ['ERR_NO_STORE', 'noStore'],
  ['ERR_CANCELLED', 'cancelled'],
  ['ERR_REFUSED', 'refused'],
  ['ERR_STORE', 'failed'],
  [undefined, 'failed'],
])('the code %s is the problem %s', async (code, problem) => {
  const { module, billing } = storeWith();
  module.purchase.mockRejectedValue(Object.assign(new Error('native'), { code }));
  await expect(billing.purchase()).rejects.toMatchObject({ problem });
});

test('offline, the store’s cache can confirm Premium but not end it', async () => {
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false });
  expect(await storeWith(paid).billing.getStatus()).toMatchObject({ active: true });
  await expect(storeWith().billing.getStatus()).rejects.toMatchObject({ problem: 'offline' });
});

test('asking about the connection calls no server', async () => {
  await storeWith().billing.getStatus();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('only a restore syncs, since that asks for the account’s password', async () => {
  const { module, billing } = storeWith(paid);
  await billing.getStatus();
  expect(module.sync).not.toHaveBeenCalled();
  expect(await billing.restore()).toMatchObject({ active: true });
  expect(module.sync).toHaveBeenCalledTimes(1);
});

test('changes that the store announces are passed on until listening stops', () => {
  const { module, billing } = storeWith();
  const listener = jest.fn();
  billing.onChange(listener)();
  expect(module.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(module.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test('managing opens this platform’s subscriptions page', async () => {
  await storeWith().billing.manage();
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions?sku=monthly&package=org.example.app',
    }),
  );
});
