import express from 'express';
import supertest from 'supertest';

import { drainHttpServer, startHttpServer } from './httpServer.js';

test('leaves Express no prototype to change on a request or response', async () => {
  const app = express();
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const prototypes = {};
  server.prependListener('request', (request, response) => {
    prototypes.request = Object.getPrototypeOf(request);
    prototypes.response = Object.getPrototypeOf(response);
  });

  await supertest(server).get('/');
  await drainHttpServer(server);

  expect(prototypes.request).toBe(app.request);
  expect(prototypes.response).toBe(app.response);
});
