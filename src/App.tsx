import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}
