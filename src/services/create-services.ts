import { StageTracker } from './night/stage-tracker';
import type { ServiceContext } from './service-context';

export interface Services extends ServiceContext {
  stageTracker: StageTracker;
}

export function createServices(context: ServiceContext): Services {
  return { ...context, stageTracker: new StageTracker(context) };
}
