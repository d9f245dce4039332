import { useRef, useState } from 'react';

import { useErrorToast } from '@/hooks/useErrorToast';

/**
 * Turns an async `action` into an event handler, and returns it with its pending state. The
 * handler ignores calls while one is pending, and displays a rejection as an error toast.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [handleEvent: (...actionArguments: Arguments) => void, isPending: boolean] {
  const showError = useErrorToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that would update `isPending`.
  const isPendingRef = useRef(false);

  function handleEvent(...actionArguments: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...actionArguments)
      .catch(showError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return [handleEvent, isPending];
}
