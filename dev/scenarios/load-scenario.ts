import type { FakeServices } from '../stand-ins/fake-services';
import type { ScenarioOptions } from './scenario-options';

export async function loadScenario(services: FakeServices, options: ScenarioOptions): Promise<void> {
  if (options.plan === 'premium') await services.appStore.addSubscription();
}
