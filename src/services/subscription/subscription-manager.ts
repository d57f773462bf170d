import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import { getCurrentEntitlement, isSubscribed } from '../../domain/subscription/entitlement';
import type { PlanId } from '../../domain/subscription/plan';
import { NO_SUBSCRIPTION, type Subscription } from '../../domain/subscription/subscription';
import { SECOND_MS } from '../../domain/time/duration';
import type { PurchaseResult, Verification } from '../../platform/billing';
import type { PlatformError, PlatformResult } from '../../platform/platform-result';
import { RetryTimer } from '../retry-timer';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

/** How long an entitlement outlasts `expiresAt` while its renewal is being checked. */
export const RENEWAL_TIMEOUT_MS = 15 * SECOND_MS;

export type StoreOperation = 'purchase' | 'restore';

interface SubscriptionState extends Subscription {
  /** The App Store operation in progress. */
  operation: StoreOperation | null;
  /** What a purchase still waits for: somebody's approval, or the server's confirmation. */
  pendingPurchase: 'approval' | 'confirmation' | null;
}

export type StoreOutcome =
  | 'subscribed'
  /** The Apple Account has no current subscription. */
  | 'not_subscribed'
  | 'unconfirmed'
  | 'deferred'
  | 'cancelled'
  /** Screen Time or a device profile forbids purchases. */
  | 'restricted'
  | 'unreachable'
  | 'failed'
  /** Another operation was in progress, as after a double tap. */
  | 'ignored';

/** Keeps the current entitlement: the server's last answer, cached until it expires. */
export class SubscriptionManager {
  readonly store = createStore<SubscriptionState>(() => ({
    ...NO_SUBSCRIPTION,
    operation: null,
    pendingPurchase: null,
  }));
  private readonly expiryTimer: DeadlineTimer;
  private readonly retryTimer: RetryTimer;
  private lastSequenceNumber = 0;
  private appliedSequenceNumber = 0;

  constructor(
    private readonly dependencies: Pick<
      ServiceContext,
      'billing' | 'clock' | 'errorReporter' | 'settings' | 'tasks'
    >,
  ) {
    const { tasks } = dependencies;
    this.expiryTimer = tasks.createTimer('entitlement_expiry_failed', () => this.renewOrExpire());
    this.retryTimer = new RetryTimer(dependencies, 'entitlement_refresh_failed', () =>
      this.refreshEntitlement(),
    );
  }

  start(): void {
    const { billing, settings, tasks } = this.dependencies;
    const { entitlement, entitlementExpiresAt, entitlementWillRenew } = settings.getSettings();
    this.store.setState({
      entitlement,
      expiresAt: entitlementExpiresAt,
      willRenew: entitlementWillRenew,
    });

    tasks.runOnForeground('entitlement_refresh_failed', () => this.refreshEntitlement());
    tasks.addSubscription(
      billing.subscribeToUpdates(() =>
        tasks.runInBackground('entitlement_refresh_failed', () => this.refreshEntitlement()),
      ),
    );
    tasks.runInBackground('entitlement_refresh_failed', () => this.renewOrExpire());
  }

  purchasePlan(planId: PlanId): Promise<StoreOutcome> {
    return this.runOperation('purchase', () => this.dependencies.billing.purchase(planId));
  }

  restorePurchases(): Promise<StoreOutcome> {
    return this.runOperation('restore', () => this.dependencies.billing.restore());
  }

  async refreshEntitlement(): Promise<void> {
    const sequenceNumber = ++this.lastSequenceNumber;
    const result = await this.dependencies.billing.refresh();
    // A slow answer from before a purchase must not undo that purchase.
    if (sequenceNumber < this.appliedSequenceNumber) return;
    if (result.isErr()) this.scheduleRetry(result.error);
    else await this.applyVerification(result.value, sequenceNumber);
  }

  private async runOperation(
    operation: StoreOperation,
    callStore: () => PlatformResult<PurchaseResult>,
  ): Promise<StoreOutcome> {
    if (this.store.getState().operation) return 'ignored';
    this.store.setState({ operation });
    try {
      const result = await callStore();
      return result.isOk() ? await this.applyResult(result.value) : getErrorOutcome(result.error);
    } finally {
      this.store.setState({ operation: null });
    }
  }

  private async applyResult(result: PurchaseResult): Promise<StoreOutcome> {
    if (result.type === 'cancelled') return 'cancelled';
    if (result.type === 'deferred') {
      this.store.setState({ pendingPurchase: 'approval' });
      return 'deferred';
    }
    await this.applyVerification(result, ++this.lastSequenceNumber);
    if (result.type === 'unconfirmed') return 'unconfirmed';
    return isSubscribed(this.store.getState().entitlement) ? 'subscribed' : 'not_subscribed';
  }

  private async applyVerification(
    verification: Verification,
    sequenceNumber: number,
  ): Promise<void> {
    this.appliedSequenceNumber = sequenceNumber;
    if (verification.type === 'unconfirmed') {
      this.store.setState({ pendingPurchase: 'confirmation' });
      this.scheduleRetry(verification.error);
      return;
    }
    this.retryTimer.recordAttempt({ hasFailed: false });
    const isAwaitingApproval =
      this.store.getState().pendingPurchase === 'approval' &&
      !isSubscribed(verification.subscription.entitlement);
    if (!isAwaitingApproval) this.store.setState({ pendingPurchase: null });
    await this.saveSubscription(verification.subscription);
  }

  /** Asks for the renewal first, so that a renewing subscriber is never locked out in between. */
  private async renewOrExpire(): Promise<void> {
    const { clock, tasks } = this.dependencies;
    await Promise.race([
      this.refreshEntitlement(),
      tasks.waitUntil(clock.now() + RENEWAL_TIMEOUT_MS),
    ]);
    await this.saveSubscription(this.store.getState());
  }

  private async saveSubscription(subscription: Subscription): Promise<void> {
    const { clock, settings, tasks } = this.dependencies;
    const { expiresAt, willRenew } = subscription;
    const entitlement = getCurrentEntitlement(subscription.entitlement, expiresAt, clock.now());
    this.store.setState({ ...subscription, entitlement });
    this.expiryTimer.setDeadline(isSubscribed(entitlement) ? expiresAt : null);

    const cached = settings.getSettings();
    const changes = {
      entitlement,
      entitlementExpiresAt: expiresAt,
      entitlementWillRenew: willRenew,
    };
    if (dequal(cached, { ...cached, ...changes })) return;
    // A full disk must not fail a purchase: the next verification writes the cache again.
    await tasks.runGuarded('entitlement_save_failed', () => settings.updateSettings(changes));
  }

  private scheduleRetry(error: PlatformError): void {
    if (getErrorOutcome(error) !== 'unreachable') {
      this.dependencies.errorReporter.reportError(
        `entitlement_verification_${error.code}` as const,
      );
    }
    this.retryTimer.recordAttempt({ hasFailed: true });
  }
}

function getErrorOutcome({ code }: PlatformError): StoreOutcome {
  if (code === 'denied') return 'restricted';
  return ['unreachable', 'timeout', 'unavailable'].includes(code) ? 'unreachable' : 'failed';
}
