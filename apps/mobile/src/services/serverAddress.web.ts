import type { ServerAddress } from './serverAddress';

/** A browser talks to the server that served the page. */
export const serverAddress: ServerAddress = {
  configured: window.location.origin,
  changeable: false,
};
