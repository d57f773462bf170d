import Joi from 'joi';

import type {
  StoreKit,
  StorePeriod,
  StoreProduct,
  StorePurchaseResult,
  StoreTransaction,
} from '../../platform/store-kit';
import { captureErrors } from '../capture-errors';
import { NativeBridge, type NativeDependencies } from '../native-bridge';

const periodSchema = Joi.object<StorePeriod>({
  unit: Joi.valid('day', 'week', 'month', 'year'),
  value: Joi.number().integer().positive(),
});

const productsSchema = Joi.array<StoreProduct[]>().items(
  Joi.object<StoreProduct>({
    id: Joi.string(),
    price: Joi.number().min(0),
    displayPrice: Joi.string(),
    freeTrialPeriod: periodSchema.optional().default(null),
    isEligibleForIntroOffer: Joi.boolean(),
  }),
);

const transactionSchema = Joi.object<StoreTransaction>({
  productId: Joi.string(),
  purchasedAt: Joi.number(),
  signedTransaction: Joi.string(),
  willAutoRenew: Joi.boolean().optional().default(null),
});

const latestTransactionSchema: Joi.Schema<StoreTransaction | null> = transactionSchema.allow(null);

const purchaseResultSchema = Joi.alternatives<StorePurchaseResult>(
  Joi.object({ type: Joi.valid('purchased'), transaction: transactionSchema }),
  Joi.object({ type: Joi.valid('pending', 'cancelled') }),
);

const transactionIdsSchema = Joi.array<string[]>().items(Joi.string());
const syncResultSchema = Joi.string<'synced' | 'cancelled'>().valid('synced', 'cancelled');

export function createIosStoreKit(dependencies: NativeDependencies): StoreKit {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'store_payload_invalid');

  return {
    getProducts: (productIds) =>
      bridge.runQuery(productsSchema, () => nativeModule.getProducts(productIds)),
    purchaseProduct: (productId) =>
      bridge.runQuery(purchaseResultSchema, () => nativeModule.purchaseProduct(productId)),
    findLatestTransaction: (productId) =>
      bridge.runQuery(latestTransactionSchema, () => nativeModule.findLatestTransaction(productId)),
    listUnfinishedTransactionIds: () =>
      bridge.runQuery(transactionIdsSchema, () => nativeModule.listUnfinishedTransactionIds()),
    finishTransaction: (transactionId) =>
      captureErrors(() => nativeModule.finishTransaction(transactionId)),
    syncTransactions: () =>
      bridge.runQuery(syncResultSchema, () => nativeModule.syncTransactions()),
    subscribeToUpdates: (listener) => bridge.addListeners({ onStoreUpdate: listener }),
  };
}
