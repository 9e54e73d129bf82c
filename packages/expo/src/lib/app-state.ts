import { AppState, Platform } from 'react-native';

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

/** iOS holds back GL commands meanwhile. One that answers, as a readback does, would freeze the thread that saves. */
export function glIsPaused(): boolean {
  return Platform.OS === 'ios' && !appIsActive();
}

export function glResumed(): Promise<void> {
  return new Promise((resolve) => {
    if (!glIsPaused()) return resolve();
    const stop = onAppState({
      returned() {
        stop();
        resolve();
      },
    });
  });
}
