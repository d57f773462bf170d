import { SUBSCRIPTION_NAME } from '../domain/subscription/subscription-description';
import type { StoreOperation, StoreOutcome } from '../services/subscription/subscription-manager';
import { playHaptic } from '../ui/haptics';
import { showErrorToast, showInfoToast, showSuccessToast } from '../ui/toasts';

export function showStoreOutcome(operation: StoreOperation, outcome: StoreOutcome): void {
  const isPurchase = operation === 'purchase';
  switch (outcome) {
    case 'subscribed':
      playHaptic('success');
      showSuccessToast(isPurchase ? `Welcome to ${SUBSCRIPTION_NAME}` : 'Subscription restored');
      break;
    case 'not_subscribed':
      if (isPurchase) showErrorToast('The subscription didn’t start', 'Please try again.');
      else showInfoToast('Nothing to restore', 'This Apple Account has no active subscription.');
      break;
    case 'unconfirmed':
      showInfoToast('Not confirmed yet', 'Your purchase is safe. We’ll keep trying.');
      break;
    case 'deferred':
      showInfoToast('Request sent');
      break;
    case 'restricted':
      showErrorToast('Purchases are turned off', 'Allow them in Settings › Screen Time.');
      break;
    case 'unreachable':
      showErrorToast('Couldn’t connect', 'Check your connection and try again.');
      break;
    case 'failed':
      showErrorToast(
        isPurchase ? 'The purchase didn’t go through' : 'Couldn’t restore purchases',
        isPurchase ? 'Check your payment method and try again.' : 'Please try again later.',
      );
      break;
    case 'cancelled':
    case 'ignored':
      break;
  }
}
