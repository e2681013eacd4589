import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { ServicesProvider, type Services } from '@/services';

const routes = require.context('../app', true, /\.tsx$/);

/** Starts the app with the service implementations that an entry point provides. */
export function registerApp(services: Services): void {
  registerRootComponent(() => (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  ));
}
