import { serveApp } from './serveApp';
import { freePort, lanAddress, supervise } from './startUp';

await supervise(async defer => {
  // A port of its own gives the demo its own storage in the browser.
  await serveApp({ lan: lanAddress(), port: await freePort('APP_PORT', 8082) }, defer);
});
