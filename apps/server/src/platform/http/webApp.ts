import { sep } from 'node:path';
import serveStatic from '@fastify/static';
import type { App } from './app';

/** Expo puts a hash of each file's content in its name. */
const HASHED_FOLDERS = [`${sep}_expo${sep}`, `${sep}assets${sep}`];

/** Serves the built web app. Its screens' addresses are under /app, clear of the API's. */
export async function serveWebApp(app: App, root: string): Promise<void> {
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const isHashed = HASHED_FOLDERS.some((folder) => path.slice(root.length).includes(folder));
      void reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, { schema: { hide: true }, compress: false }, (_request, reply) =>
      reply.sendFile('index.html'),
    );
  }
}
