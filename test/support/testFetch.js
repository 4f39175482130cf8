const nodeFetch = globalThis.nodeNetworkGlobals?.fetch ?? globalThis.fetch;

let interceptor = null;

function isAdminRequest(options) {
  return new Headers(options?.headers).get('Authorization') === 'Bearer owner';
}

/** The `fetch` of phone tests. Requests from dev/emulatorAdmin.js are never intercepted. */
export const testFetch = {
  fetch(url, options) {
    const sendRequest = () => nodeFetch(url, options);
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
