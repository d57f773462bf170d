import { useQuery } from '@tanstack/react-query';

import type { Plan } from '../../domain/subscription/plan';
import { useServices } from '../../state/use-services';

interface Plans {
  /** Empty while loading, and when the App Store is unavailable. */
  plans: Plan[];
  isLoading: boolean;
  reloadPlans: () => Promise<unknown>;
}

export function usePlans(): Plans {
  const { billing } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: async () => (await billing.getPlans()).unwrapOr([]),
    // A cached offer could promise a trial that the account has used since.
    gcTime: 0,
  });
  return { plans: data ?? [], isLoading: isFetching, reloadPlans: () => refetch() };
}
