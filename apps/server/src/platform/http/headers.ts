import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { App } from './app';

/** Security headers, the content policy, CORS and compressed replies. */
export async function setHeaders(app: App, { CORS_ORIGINS }: Settings): Promise<void> {
  await app.register(helmet, {
    // Helmet's own policy upgrades requests to HTTPS, which breaks plain HTTP on a home network.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'", ...CORS_ORIGINS],
      },
    },
    xFrameOptions: CORS_ORIGINS.length === 0,
    strictTransportSecurity: { includeSubDomains: false },
  });
  if (CORS_ORIGINS.length > 0) {
    await app.register(cors, { origin: CORS_ORIGINS, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
}
