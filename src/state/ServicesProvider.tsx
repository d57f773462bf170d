import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import { FormatterProvider } from './FormatterProvider';
import { createQueryClient, invalidateTables } from './use-database-query';
import { ServicesContext } from './use-services';
import type { Services } from '../services/create-services';

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const queryClient = useMemo(() => createQueryClient(services.errorReporter), [services]);

  useEffect(() => {
    const unsubscribe = services.database.events.on('change', (tableNames) => {
      void invalidateTables(queryClient, tableNames);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <FormatterProvider>{children}</FormatterProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
