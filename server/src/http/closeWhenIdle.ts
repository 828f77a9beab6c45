import type { FastifyInstance } from 'fastify';

/**
 * On closing, lets requests finish and then cuts every connection. Node would
 * wait for those that a browser keeps open or opens ahead of need.
 */
export function closeWhenIdle(app: FastifyInstance): void {
  let inFlight = 0;
  let closing = false;
  const closeIfIdle = (): void => {
    if (closing && inFlight === 0) app.server.closeAllConnections();
  };
  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => {
      inFlight -= 1;
      closeIfIdle();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    closeIfIdle();
  });
}
