import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { AppProviders } from '@/components/AppProviders';

import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';

// Screens wait for real HTTP requests, and a route's modules load on its first render.
configure({ asyncUtilTimeout: 10_000 });

interface RenderAppOptions extends TestPhoneOptions {
  path?: string;
  /** Defaults to a new phone created from the other options. */
  phone?: TestPhone;
}

async function unmountApp(): Promise<void> {
  await cleanup();
  // Toasts are module state, and would otherwise appear in the next test.
  toast.dismiss();
}

/** Renders the routes in app/ at `path`. The router is global, so one app is mounted at a time. */
export async function renderApp({
  path = '/',
  ...options
}: RenderAppOptions = {}): Promise<TestPhone> {
  const phone = options.phone ?? (await createTestPhone(options));
  const { store, deviceServices, timeSource } = phone;
  await unmountApp();
  // Responses and timers update the store at any moment, so act() cannot wrap every update.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await render(
    <AppProviders store={store} deviceServices={deviceServices} timeSource={timeSource}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </AppProviders>,
  );
  phone.unmountApp = unmountApp;
  return phone;
}
