// The service worker that the build generates keeps the app's own files. It never sees the API's answers.
import type * as Phone from './offline-start';

/** Long enough for Today to have the connection to itself. */
const INSTALL_DELAY = 1000;

export const keepAppOffline: typeof Phone.keepAppOffline = () => {
  // Browsers offer service workers only over HTTPS and on loopback, and the development server has none.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers || __DEV__) return;
  // A new version takes over at the next start, so never in the middle of a form.
  void workers.getRegistration().then((registration) => {
    if (!registration?.waiting) return;
    workers.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  });
  // With no connection this fails, and the next start tries again.
  setTimeout(() => void workers.register('/service-worker.js').catch(() => undefined), INSTALL_DELAY);
};
