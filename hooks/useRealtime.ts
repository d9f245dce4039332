import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { startRealtime } from '@/store/realtime/startRealtime';

/** Listens to the server's events while a user is signed in. */
export function useRealtime(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);

  useEffect(() => {
    if (token !== null) return dispatch(startRealtime(token));
  }, [dispatch, token]);
}
