import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

const policy = (directives) => ({
  useDefaults: false,
  directives: { defaultSrc: NONE, baseUri: NONE, formAction: NONE, frameAncestors: NONE, ...directives },
});

/** For every answer. Any opener policy would cut the app off from its sign-in popup. */
export const safeHeaders = helmet({
  contentSecurityPolicy: policy(),
  crossOriginOpenerPolicy: { policy: 'unsafe-none' },
  xFrameOptions: { action: 'deny' },
});

const sourceOf = (uri) => (uri.startsWith('http') ? new URL(uri).origin : new URL(uri).protocol);

/** A browser holds the redirect that follows a form to `form-action` too. */
export const signInPolicy = (redirectUris) =>
  helmet.contentSecurityPolicy(
    policy({
      scriptSrc: SELF,
      styleSrc: SELF,
      fontSrc: SELF,
      imgSrc: SELF,
      formAction: [SELF, ...redirectUris.map(sourceOf)],
    }),
  );

// Photos and downloads are blob: or data: addresses, the barcode reader is wasm, and labels print from a frame.
const OWN_DATA = [SELF, 'blob:', 'data:'];

export const webAppPolicy = helmet.contentSecurityPolicy(
  policy({
    defaultSrc: SELF,
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    styleSrc: [SELF, "'unsafe-inline'"],
    connectSrc: OWN_DATA,
    fontSrc: OWN_DATA,
    imgSrc: OWN_DATA,
    mediaSrc: OWN_DATA,
    frameSrc: [SELF, 'blob:'],
    objectSrc: NONE,
  }),
);
