import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import { AppProviders } from '@/components/AppProviders';
import { createAppStore } from '@/store/createAppStore';
import type { AppDependencies } from '@/store/types';

// `useAppStart` hides the splash screen.
void preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot(dependencies: AppDependencies) {
  const [store] = useState(() => createAppStore(dependencies));

  return (
    <AppProviders
      store={store}
      deviceServices={dependencies.deviceServices}
      timeSource={dependencies.timeSource}
    >
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
