import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createServices, type Services } from './create-services';
import { deleteUserData } from './delete-user-data';
import { createServiceContext } from './service-context';
import { startServices } from './start-services';
import { StorageError } from '../database/storage-error';
import type { Platform } from '../platform/platform';

type RuntimeState =
  | { status: 'loading' }
  | { status: 'failed'; isDiskFull: boolean }
  | { status: 'ready'; services: Services };

/** Opens the database and owns the running set of services. */
export class AppRuntime {
  readonly store = createStore<RuntimeState>(() => ({ status: 'loading' }));
  private readonly mutex = new Mutex();
  private services: Services | null = null;

  constructor(private readonly platform: Platform) {}

  /** Never rejects: a failure leaves the data untouched and sets `failed`. Call again to retry. */
  launch(): Promise<void> {
    return this.mutex.runExclusive(() => this.restartServices());
  }

  /** Returns the app to its first launch. Rejects, with the tables intact, if they cannot be wiped. */
  deleteAllData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.services) return;
      try {
        await deleteUserData(this.services);
      } finally {
        await this.restartServices();
      }
    });
  }

  private async restartServices(): Promise<void> {
    this.stopServices();
    this.store.setState({ status: 'loading' }, true);
    try {
      const services = createServices(await createServiceContext(this.platform));
      this.services = services;
      await startServices(services);
      this.store.setState({ status: 'ready', services }, true);
    } catch (error) {
      this.stopServices();
      this.platform.errorReporter.reportError('launch_failed', error);
      const isDiskFull = error instanceof StorageError && error.code === 'storage_full';
      this.store.setState({ status: 'failed', isDiskFull }, true);
    }
  }

  private stopServices(): void {
    this.services?.tasks.dispose();
    this.services?.database.close();
    this.services = null;
  }
}
