// Keeps the web app on the device. A new release downloads in the background and takes over at a later start,
// never under an open page, which still needs its own release's files. Records are stored apart and are not touched.
(async () => {
  const { serviceWorker, locks } = navigator;
  if (!serviceWorker) return;

  const PAGE_OPEN = 'tasmee-page-open';
  const { held } = await locks.query();
  const onlyPage = !held.some((lock) => lock.name === PAGE_OPEN);
  void locks.request(PAGE_OPEN, { mode: 'shared' }, () => new Promise(() => {}));

  const update = (await serviceWorker.getRegistration())?.waiting;
  if (update && onlyPage) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
    return;
  }

  // The first screen gets the network and the processor first.
  if (document.readyState !== 'complete') await new Promise((resolve) => addEventListener('load', resolve));
  await new Promise((resolve) => setTimeout(resolve, 1500));

  const check = () =>
    serviceWorker
      .register('/app/service-worker.js', { scope: '/app' })
      .then((registration) => registration?.update())
      .catch((error) => console.info('No check for a new release:', error.message));
  addEventListener('online', check);
  document.addEventListener('visibilitychange', () => document.hidden || check());
  await check();
})();
