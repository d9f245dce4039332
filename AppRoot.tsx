import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from '@/components/AppProviders';
import { createAppStore } from '@/store/createAppStore';
import type { AppDependencies } from '@/store/types';

// `useAppStart` hides the splash screen.
void preventAutoHideAsync();

const routeContext = require.context('./app');

/**
 * Call once per process. Android mounts the root again in each new activity, and a second store
 * would write to the same storage as the first one's unfinished sync or upload.
 */
export function createAppRoot(dependencies: AppDependencies): ComponentType {
  const { deviceServices, timeSource } = dependencies;
  const store = createAppStore(dependencies);

  return function AppRoot() {
    return (
      <AppProviders store={store} deviceServices={deviceServices} timeSource={timeSource}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
