import cors from 'cors';
import helmet from 'helmet';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

// The API serves only JSON. Helmet's headers for HTML documents would add about 500 bytes to each
// of a rider's polls, so those are off.
const HELMET_OPTIONS = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

// Any origin is allowed: the data is public and no request carries a cookie.
const CORS_OPTIONS = {
  methods: ['GET', 'POST'],
  exposedHeaders: ['Date'],
  maxAge: PREFLIGHT_MAX_AGE_SECONDS,
};

/** Returns the middleware that sets the headers of every response. */
export function createHeaderMiddleware(getNowMs) {
  function setDefaultHeaders(request, response, next) {
    // The app corrects its clock from Date, so it must come from the clock behind the estimates.
    response.setHeader('Date', new Date(getNowMs()).toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  }

  return [helmet(HELMET_OPTIONS), cors(CORS_OPTIONS), setDefaultHeaders];
}
