import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { Toaster } from '@/components/common/Toaster';
import { useAppStart } from '@/hooks/useAppStart';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIncomingLinks } from '@/hooks/useIncomingLinks';
import { useNotificationSetup } from '@/hooks/useNotificationSetup';
import { useRealtime } from '@/hooks/useRealtime';
import { selectHasProfile } from '@/store/account/accountSelectors';
import { selectIsSignedIn } from '@/store/session/sessionSelectors';

export { ErrorBoundary } from '@/components/common/ErrorBoundary';

export default function RootLayout() {
  const isReady = useAppStart();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasProfile = useAppSelector(selectHasProfile);
  useRealtime();
  useNotificationSetup();
  useIncomingLinks(isReady && isSignedIn && hasProfile);
  if (!isReady) return null;

  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }}>
        {/* The router follows redirectTo to the open guard; by default it falls back to /privacy. */}
        <Stack.Protected guard={isSignedIn && hasProfile} redirectTo="profile-setup">
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProfile} redirectTo="sign-in">
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn} redirectTo="(main)">
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <Toaster />
    </>
  );
}
