import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import type { Fault } from './faults';

const DELAY_MS = 2000;

const MISBEHAVIOURS: Record<Fault, RequestHandler> = {
  none: (_request, _response, next) => next(),
  fail: (_request, response) => response.status(500).json({ error: 'The fault switch is on.' }),
  delay: (_request, _response, next) => setTimeout(next, DELAY_MS),
  hang: (request) => request.pause(),
  unreachable: (request) => request.socket.destroy(),
  cut(request, response, next) {
    const write = response.write.bind(response);
    const sendHalfAndHangUp = (body: Buffer | string = ''): boolean => {
      write(body.slice(0, body.length / 2), () => request.socket.destroy());
      return false;
    };
    Object.assign(response, { write: sendHalfAndHangUp, end: sendHalfAndHangUp });
    next();
  },
};

/**
 * Puts a switch in front of the feed: `PUT /fault/{name}`. The feed also answers under
 * `/phones/{id}`, with a switch for each id, so that one preview's fault leaves the others alone.
 */
export function withFaultSwitch(feed: RequestHandler): Express {
  const faultsByPhone = new Map<string, Fault>();
  const router = express.Router();

  router.put('/fault/:name', (request, response) => {
    const { name } = request.params;
    if (!Object.hasOwn(MISBEHAVIOURS, name)) {
      const error = `The faults are: ${Object.keys(MISBEHAVIOURS).join(', ')}.`;
      return response.status(400).json({ error });
    }
    faultsByPhone.set(request.baseUrl, name as Fault);
    response.sendStatus(204);
  });
  router.use((request, response, next) => {
    MISBEHAVIOURS[faultsByPhone.get(request.baseUrl) ?? 'none'](request, response, next);
  });
  router.use(feed);

  // Only a browser needs CORS, so the real server has none.
  const allowPreview = cors({ exposedHeaders: '*', maxAge: 600 });
  return express().use(allowPreview).use('/phones/:id', router).use(router);
}
