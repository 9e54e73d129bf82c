import { AppState } from 'react-native';

/** iOS may end an app that is merely inactive, as in the app switcher, so that counts as leaving. */
export function onAppState(handlers: { left?: () => void; returned?: () => void }): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? handlers.returned?.() : handlers.left?.(),
  );
  return () => subscription.remove();
}

export function appIsActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}
