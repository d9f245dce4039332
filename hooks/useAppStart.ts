import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants/fonts';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIsSessionRestored } from '@/store/session/sessionSelectors';
import { restoreSession } from '@/store/session/sessionThunks';

/**
 * Loads the fonts and the stored session, and returns true once the app can render. A storage
 * error goes to the error boundary: starting without the queue could overwrite unsent items.
 */
export function useAppStart(): boolean {
  const dispatch = useAppDispatch();
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const [restoreError, setRestoreError] = useState<Error | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isSessionRestored) dispatch(restoreSession()).catch(setRestoreError);
  }, [dispatch, isSessionRestored]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (restoreError) throw restoreError;
  return isReady;
}
