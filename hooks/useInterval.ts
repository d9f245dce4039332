import { useEffect, useEffectEvent } from 'react';

export function useInterval(callback: () => void, intervalMs: number): void {
  const handleTick = useEffectEvent(callback);

  useEffect(() => {
    const intervalId = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
}
