/** Returns a callable's streamed `response`, which the test writes with the other members. */
export function createStreamedResponse() {
  let controller;
  const body = new ReadableStream({ start: (value) => (controller = value) });
  return {
    response: new Response(body),
    sendEvent: (data) =>
      controller.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(data)}\n\n`)),
    end: () => controller.close(),
    fail: () => controller.error(new TypeError('terminated')),
  };
}
