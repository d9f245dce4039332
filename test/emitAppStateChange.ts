import { AppState, type AppStateStatus } from 'react-native';

/** Calls each listener that React Native's AppState mock has received, unless it was removed. */
export function emitAppStateChange(appState: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener(appState));
}
