import type { ComponentType } from 'react';

import type { Services } from './src/services/services';
import { AppContent } from './src/shell/AppContent';
import { ErrorBoundary } from './src/shell/ErrorBoundary';
import { Providers } from './src/shell/Providers';
import { useAppReady } from './src/shell/useAppReady';

/** Creates the root component. The entry point injects `services`. */
export function createApp(services: Services): ComponentType {
  return function App() {
    if (!useAppReady()) return null;
    return (
      <Providers services={services}>
        <ErrorBoundary>
          <AppContent />
        </ErrorBoundary>
      </Providers>
    );
  };
}
