import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

const originOf = (address: string | undefined): string[] => (address ? [new URL(address).origin] : []);

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults would upgrade every request, which breaks plain HTTP on a local network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:', ...originOf(settings.mapTileUrl)],
        fontSrc: [SELF, 'data:'],
        connectSrc: [SELF, 'blob:', 'data:', ...originOf(settings.sentryDsn)],
        workerSrc: [SELF, 'blob:'],
        // Safari counts a PDF that the app opens in a tab, such as a sheet of labels, as an object.
        objectSrc: ['blob:'],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    // It would cut the Google pop-up off from the window that opened it.
    crossOriginOpenerPolicy: false,
    // Tile servers want to know the site that asks, and get no more than its origin.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    // Browsers heed it only over HTTPS. The organisation's other sites are none of our business.
    strictTransportSecurity: { includeSubDomains: false },
  });
}
