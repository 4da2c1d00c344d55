import morgan from 'morgan';

/** Logs the route's pattern and never its address, whose query can hold a patient's name. */
export const requestLog = (log) =>
  morgan(
    (tokens, req, res) =>
      `${req.method} ${req.route?.path ?? '-'} ${tokens.status(req, res) ?? '-'} ${tokens['response-time'](req, res, 1) ?? '-'} ms`,
    { stream: { write: (line) => log.info(line.trimEnd()) } },
  );
