import type { NativeDependencies } from '../../src/adapters/native-bridge';
import { FakeErrorReporter } from '../fakes/fake-error-reporter';
import { FakeNativeModule } from '../fakes/fake-native-module';

interface AdapterFixture<Adapter> {
  adapter: Adapter;
  native: FakeNativeModule;
  reportedCodes: string[];
}

export function connectAdapter<Adapter>(
  createAdapter: (dependencies: NativeDependencies) => Adapter,
): AdapterFixture<Adapter> {
  const native = new FakeNativeModule();
  const errorReporter = new FakeErrorReporter();
  const adapter = createAdapter({ nativeModule: native.connect(), errorReporter });
  return { adapter, native, reportedCodes: errorReporter.reportedCodes };
}
