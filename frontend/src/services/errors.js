const MESSAGES = {
  offline: 'There is no connection. Try again when it is back.',
  timeout: 'The server did not answer in time. Try again.',
  server: 'The server cannot answer just now. Try again shortly.',
};

/** Our server neither agreed nor refused, so a request that was sent may or may not have been carried out. */
export class Unreachable extends Error {
  constructor(reason) {
    super(MESSAGES[reason]);
    this.name = 'Unreachable';
    this.reason = reason;
  }
}
