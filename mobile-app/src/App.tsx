import type { Adapters } from '@/adapters/types';
import { AppNavigation } from '@/navigation/AppNavigation';
import { RootProviders } from '@/providers/RootProviders';

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps) {
  return (
    <RootProviders apiUrl={apiUrl} adapters={adapters}>
      <AppNavigation />
    </RootProviders>
  );
}
