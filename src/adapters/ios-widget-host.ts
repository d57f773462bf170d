import { captureErrors } from './capture-errors';
import type { SleepHomeModule } from '../../modules/sleep-home/sleep-home-module';
import type { WidgetHost } from '../platform/widget-host';

export function createIosWidgetHost(nativeModule: SleepHomeModule): WidgetHost {
  return {
    publishWidgets: (publication) =>
      captureErrors(() => nativeModule.publishWidgets(publication && JSON.stringify(publication))),
  };
}
