import type { Adapters } from '@/adapters/types';
import { AppNavigation } from '@/navigation/AppNavigation';
import { RootProviders } from '@/providers/RootProviders';
import { ThemeHost } from '@/providers/ThemeHost';

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps) {
  return (
    <ThemeHost>
      <RootProviders apiUrl={apiUrl} adapters={adapters}>
        <AppNavigation />
      </RootProviders>
    </ThemeHost>
  );
}
