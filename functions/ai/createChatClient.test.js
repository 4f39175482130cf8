import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { warn as logWarning } from 'firebase-functions/logger';

import { createChatClient } from './createChatClient.js';

jest.mock('firebase-functions/logger');

const QUESTION = 'private question';
const REQUEST = { messages: [{ role: 'user', content: QUESTION }] };
const MODEL_FAILURE = { code: 'unavailable', details: { reason: 'model-unavailable' } };

const encodeEvent = (data) => `data: ${JSON.stringify(data)}\n\n`;
const encodeDelta = (delta, finishReason = null) =>
  encodeEvent({ choices: [{ index: 0, delta, finish_reason: finishReason }] });
const encodeText = (content) => encodeDelta({ content });
const encodeEnd = (finishReason) => `${encodeDelta({}, finishReason)}data: [DONE]\n\n`;

let server;

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  jest.clearAllMocks();
});

/** Starts a loopback server that answers with `respond(response)`, and returns its client. */
async function connectToServer(respond, options) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.setHeader('Content-Type', 'text/event-stream');
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const environment = {
    AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
    AI_API_KEY: 'test-key',
    AI_MODEL: 'test-model',
  };
  return { ...createChatClient(environment, options), requests };
}

const respondWith = (body) => (response) => response.end(body);
const respondWithStatus = (status) => (response) =>
  response
    .writeHead(status)
    .end(JSON.stringify({ error: { message: `Cannot answer ${QUESTION}` } }));

test('sends the configured model, key and response format', async () => {
  const client = await connectToServer(respondWith(encodeText('{}') + encodeEnd('stop')));
  const responseFormat = { type: 'json_object' };

  await client.requestText({ ...REQUEST, responseFormat });

  expect(client.requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: { ...REQUEST, model: 'test-model', stream: true, response_format: responseFormat },
    },
  ]);
});

test('yields a chunk before the reply ends', async () => {
  const client = await connectToServer((response) => response.write(encodeText('Stay')));
  const stream = client.streamText(REQUEST);

  await expect(stream.next()).resolves.toEqual({ value: 'Stay', done: false });
  await stream.return();
});

test('joins a character that is split across network chunks', async () => {
  const bytes = Buffer.from(encodeText('Żółta') + encodeEnd('stop'));
  const splitIndex = bytes.indexOf('ó') + 1;
  const client = await connectToServer(async (response) => {
    response.write(bytes.subarray(0, splitIndex));
    await delay(20);
    response.end(bytes.subarray(splitIndex));
  });

  await expect(client.requestText(REQUEST)).resolves.toBe('Żółta');
});

test('skips events with empty choices or no delta', async () => {
  const events = [{ choices: [] }, { usage: {} }, { choices: [{ index: 0 }] }].map(encodeEvent);
  const client = await connectToServer(
    respondWith(events.join('') + encodeText('Stun') + encodeEnd('stop')),
  );

  await expect(client.requestText(REQUEST)).resolves.toBe('Stun');
});

describe.each([
  ['truncation', respondWith(encodeText('Stay') + encodeEnd('length'))],
  ['a content filter', respondWith(encodeText('Stay') + encodeEnd('content_filter'))],
  ['a refusal', respondWith(encodeDelta({ refusal: `No ${QUESTION}` }) + encodeEnd('stop'))],
  ['a blank reply', respondWith(encodeText('\n') + encodeEnd('stop'))],
  ['an end without finish_reason', respondWith(encodeText('Stay'))],
  ['an error event', respondWith(encodeEvent({ error: { message: QUESTION } }))],
  ['malformed JSON', respondWith(`data: {"${QUESTION}\n\n`)],
  ['status 429', respondWithStatus(429)],
  ['status 500', respondWithStatus(500)],
  [
    'a dropped connection',
    (response) => response.write(encodeText('Stay'), () => response.destroy()),
  ],
])('%s', (_, respond) => {
  test('fails after one request', async () => {
    const client = await connectToServer(respond);

    await expect(client.requestText(REQUEST)).rejects.toMatchObject(MODEL_FAILURE);
    expect(client.requests).toHaveLength(1);
  });

  test('is logged without message text', async () => {
    const logError = jest.spyOn(console, 'error');
    const client = await connectToServer(respond);

    const error = await client.requestText(REQUEST).catch((failure) => failure);

    expect(logWarning).toHaveBeenCalledTimes(1);
    expect(JSON.stringify([logWarning.mock.calls, logError.mock.calls, error.message])).not.toMatch(
      new RegExp(`${QUESTION}|Stay`),
    );
  });
});

test.each([
  ['before the headers', () => {}],
  ['after a chunk', (response) => response.write(encodeText('Stay'))],
])('fails on a stall %s', async (_, respond) => {
  const client = await connectToServer(respond, { silenceTimeoutMs: 300 });

  await expect(client.requestText(REQUEST)).rejects.toThrow('"isTimedOut":true');
});

test.each(['AI_BASE_URL', 'AI_API_KEY', 'AI_MODEL'])('names a missing %s', async (name) => {
  const environment = { AI_BASE_URL: 'unused', AI_API_KEY: 'unused', AI_MODEL: 'unused' };
  const client = createChatClient({ ...environment, [name]: '' });

  await expect(client.requestText(REQUEST)).rejects.toThrow(name);
});
