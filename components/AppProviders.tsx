import type { TimeSource } from '@harupum/domain/time';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { LanguageProvider } from '@/components/LanguageProvider';
import { DeviceServicesContext } from '@/contexts/DeviceServicesContext';
import { TimeSourceContext } from '@/contexts/TimeSourceContext';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { AppStore } from '@/store/types';

interface AppProvidersProps {
  store: AppStore;
  deviceServices: DeviceServices;
  timeSource: TimeSource;
  children: ReactNode;
}

export function AppProviders({ store, deviceServices, timeSource, children }: AppProvidersProps) {
  return (
    <StoreProvider store={store}>
      <DeviceServicesContext value={deviceServices}>
        <TimeSourceContext value={timeSource}>
          <LanguageProvider>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </LanguageProvider>
        </TimeSourceContext>
      </DeviceServicesContext>
    </StoreProvider>
  );
}
