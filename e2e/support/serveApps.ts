// Exports and serves the app for the whole run. LEGWORK_BUILDS=release or =development saves making the other.
import { exportApp } from '@dev/web/build';
import { serve } from '@dev/web/serve';

export default async function serveApps() {
  const servers = [];
  for (const build of (process.env.LEGWORK_BUILDS ?? 'release,development').split(',')) {
    const server = await serve(await exportApp(build));
    process.env.LEGWORK_URLS = JSON.stringify({
      ...JSON.parse(process.env.LEGWORK_URLS ?? '{}'),
      [build]: server.url,
    });
    servers.push(server);
  }
  return () => servers.forEach((server) => server.close());
}
