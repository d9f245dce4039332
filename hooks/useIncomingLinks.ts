import { addEventListener as addLinkListener } from 'expo-linking';
import { type Href, useRouter, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { getInAppPath } from '@/utils/getInAppPath';

/**
 * Opens the screen of a tapped notification. The router discards a navigation to a protected
 * screen, so until `canNavigate` is true the latest link or tap is kept, and opened afterwards.
 */
export function useIncomingLinks(canNavigate: boolean): void {
  const { notifications } = useDeviceServices();
  const router = useRouter();
  const currentPath = useUnstableGlobalHref();
  // At the first render, `currentPath` is the link that launched the app.
  const pendingPathRef = useRef(currentPath === '/' ? null : currentPath);

  const openUrl = useEffectEvent((url: string) => {
    const path = getInAppPath(url);
    if (path === null) return;
    if (!canNavigate) pendingPathRef.current = path;
    else if (path !== currentPath) router.navigate(path as Href);
  });

  useEffect(() => notifications.subscribeToTaps((url) => openUrl(url)), [notifications]);

  // The router itself follows a link that arrives while `canNavigate` is true.
  useEffect(() => {
    if (canNavigate) return;
    const subscription = addLinkListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [canNavigate]);

  useEffect(() => {
    if (!canNavigate || pendingPathRef.current === null) return;
    openUrl(pendingPathRef.current);
    pendingPathRef.current = null;
  }, [canNavigate]);
}
