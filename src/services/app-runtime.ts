import { createStore } from 'zustand/vanilla';

import { createServices, type Services } from './create-services';
import { createServiceContext } from './service-context';
import { StorageError } from '../database/storage-error';
import type { Platform } from '../platform/platform';

export type RuntimeState =
  | { status: 'loading' }
  | { status: 'failed'; isDiskFull: boolean }
  | { status: 'ready'; services: Services };

/** Opens the database and owns the running set of services. */
export class AppRuntime {
  readonly store = createStore<RuntimeState>(() => ({ status: 'loading' }));

  constructor(private readonly platform: Platform) {}

  /** Never rejects: a failure leaves the data untouched and sets `failed`. Call again to retry. */
  async launch(): Promise<void> {
    this.store.setState({ status: 'loading' }, true);
    try {
      const services = createServices(await createServiceContext(this.platform));
      this.store.setState({ status: 'ready', services }, true);
    } catch (error) {
      this.platform.errorReporter.reportError('launch_failed', error);
      const isDiskFull = error instanceof StorageError && error.code === 'storage_full';
      this.store.setState({ status: 'failed', isDiskFull }, true);
    }
  }
}
