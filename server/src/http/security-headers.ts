import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// Built once. Fastify's helmet plugin would parse these options again for every request.
const setPageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      // The chart engine is WebAssembly. No inline or evaluated JavaScript can run.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web and the image export write style elements at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // Staff link to videos on any host.
      mediaSrc: ["'self'", 'https:'],
      connectSrc: ["'self'"],
      fontSrc: ["'self'"],
      manifestSrc: ["'self'"],
      workerSrc: ["'self'"],
      baseUri: ["'self'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

// An API response loads nothing, so it has a stricter policy and none of the headers for pages.
const setApiHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export const addSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  const setHeaders = request.url.startsWith('/api/') ? setApiHeaders : setPageHeaders;
  setHeaders(request.raw, reply.raw, () => done());
};
