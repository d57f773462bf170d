import { describeSubscription } from './subscription-description';
import { createFormatter } from '../../../dev/testing/format-fixtures';

const formatter = createFormatter();

const ANNUAL_SUBSCRIPTION = {
  entitlement: 'active',
  expiresAt: Date.parse('2028-01-18T03:00Z'),
  planId: 'annual',
  willRenew: true,
};

it.each([
  [{}, 'Annual · renews January 17, 2028'],
  [{ willRenew: false }, 'Annual · ends January 17, 2028'],
  [{ planId: null, willRenew: null }, 'Active · until January 17, 2028'],
  [{ entitlement: 'trial' }, 'Annual · free until January 17, 2028'],
  [{ entitlement: 'trial', willRenew: false }, 'Free trial · ends January 17, 2028'],
  [{ entitlement: 'expired' }, 'Ended January 17, 2028'],
  [{ entitlement: 'none' }, 'Recipes, the smart alarm and more'],
])('describes an annual subscription with %j as "%s"', (changes, expected) => {
  expect(describeSubscription({ ...ANNUAL_SUBSCRIPTION, ...changes }, formatter)).toBe(expected);
});
