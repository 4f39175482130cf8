const nodeFetch = globalThis.nodeNetworkGlobals?.fetch ?? globalThis.fetch;

let interceptor = null;

// Node's own json() builds arrays outside Jest's sandbox. They fail Firestore's
// `instanceof Array` check when a pulled record is pushed again.
async function fetchIntoSandbox(url, options) {
  // While Jest blocks the event loop, an emulator can close an idle socket that fetch then reuses.
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  const response = await nodeFetch(url, { ...options, headers });
  response.json = async () => JSON.parse(await response.text());
  return response;
}

function isAdminRequest(options) {
  return new Headers(options?.headers).get('Authorization') === 'Bearer owner';
}

/** The `fetch` of Jest tests. Requests from dev/emulatorAdmin.js are never intercepted. */
export const testFetch = {
  fetch(url, options) {
    const sendRequest = () => fetchIntoSandbox(url, options);
    return interceptor && !isAdminRequest(options)
      ? interceptor({ url: String(url), options, sendRequest })
      : sendRequest();
  },
  /** `handler({ url, options, sendRequest })` returns the response of each of the app's requests. */
  intercept(handler) {
    interceptor = handler;
  },
  reset() {
    interceptor = null;
  },
};
