import { err, ok } from 'neverthrow';

import { createIosStoreKit } from './ios-store-kit';
import { connectAdapter } from '../../../dev/testing/adapter-fixtures';

const PRODUCT = {
  id: 'annual',
  price: 39.99,
  displayPrice: '39,99 €',
  isEligibleForIntroOffer: true,
};
const TRANSACTION = { productId: 'annual', purchasedAt: 1000, signedTransaction: 'a.b.c' };

it('reads products with and without a trial', async () => {
  const { adapter, native } = connectAdapter(createIosStoreKit);
  const trialProduct = { ...PRODUCT, freeTrialPeriod: { unit: 'day', value: 3 } };
  native.setPayload('getProducts', [trialProduct, PRODUCT]);

  expect(await adapter.getProducts(['annual'])).toEqual(
    ok([trialProduct, { ...PRODUCT, freeTrialPeriod: null }]),
  );
});

it.each([
  [
    { type: 'purchased', transaction: TRANSACTION },
    ok({ type: 'purchased', transaction: { ...TRANSACTION, willAutoRenew: null } }),
  ],
  [{ type: 'pending' }, ok({ type: 'pending' })],
  [{ type: 'cancelled' }, ok({ type: 'cancelled' })],
  [{ type: 'purchased' }, err({ code: 'invalid_payload' })],
])('reads the purchase result %j', async (payload, expectedResult) => {
  const { adapter, native } = connectAdapter(createIosStoreKit);
  native.setPayload('purchaseProduct', payload);

  expect(await adapter.purchaseProduct('annual')).toEqual(expectedResult);
});

it('finds no transaction for a product that was never bought', async () => {
  const { adapter, native } = connectAdapter(createIosStoreKit);
  native.setPayload('findLatestTransaction', null);

  expect(await adapter.findLatestTransaction('annual')).toEqual(ok(null));
});

it('returns a dismissed Apple Account prompt as a result', async () => {
  const { adapter, native } = connectAdapter(createIosStoreKit);
  native.setPayload('syncTransactions', 'cancelled');

  expect(await adapter.syncTransactions()).toEqual(ok('cancelled'));
});
