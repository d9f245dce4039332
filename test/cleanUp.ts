const cleanUpCallbacks: (() => unknown)[] = [];

/** Runs `callback` after the current Jest test. Callbacks run in reverse order of registration. */
export function registerCleanUp(callback: () => unknown): void {
  cleanUpCallbacks.push(callback);
}

export async function runCleanUps(): Promise<void> {
  for (const callback of cleanUpCallbacks.splice(0).reverse()) {
    await callback();
  }
}
