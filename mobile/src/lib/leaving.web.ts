// The browser's Back, reload and close. The router answers Back with a reset, which `usePreventRemove` misses.
import type * as Phone from './leaving';

export const guardLeaving: typeof Phone.guardLeaving = (onBack) => {
  const listening = new AbortController();
  const here = location.href;
  function holdBack(event: NavigateEvent): void {
    // Another screen may lie over the form.
    if (event.navigationType !== 'traverse' || !event.cancelable || location.href !== here) return;
    event.preventDefault();
    onBack();
  }
  // Older browsers can't hold Back.
  window.navigation?.addEventListener('navigate', holdBack, listening);
  window.addEventListener('beforeunload', (event) => event.preventDefault(), listening);
  return () => listening.abort();
};
