import { useEffect, useId, useSyncExternalStore } from 'react';

let mountedToasterIds: string[] = [];
const listeners = new Set<() => void>();

function setMountedToasterIds(ids: string[]): void {
  mountedToasterIds = ids;
  listeners.forEach((listener) => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns true for the toaster of the latest modal, or for the root toaster without a modal. */
export function useIsTopmostToaster(isInModal: boolean): boolean {
  const id = useId();

  useEffect(() => {
    setMountedToasterIds(isInModal ? [id, ...mountedToasterIds] : [...mountedToasterIds, id]);
    return () => setMountedToasterIds(mountedToasterIds.filter((otherId) => otherId !== id));
  }, [id, isInModal]);

  return useSyncExternalStore(addListener, () => mountedToasterIds[0] === id);
}
