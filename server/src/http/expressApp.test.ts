import { once } from 'node:events';
import http from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createExpressApp } from './expressApp';

it('Express changes neither the prototype of a request nor that of its response', async () => {
  const { app, serverOptions } = createExpressApp();
  let initialPrototypes;
  const server = http.createServer(serverOptions, (request, response) => {
    initialPrototypes = [request, response].map(Object.getPrototypeOf);
    app(request, response);
  });
  app.get('/', (request, response) => {
    response.json(
      [request, response].map((message) => initialPrototypes.includes(Object.getPrototypeOf(message))),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const response = await fetch(`http://127.0.0.1:${server.address().port}`);
  expect(await response.json()).toEqual([true, true]);
});
