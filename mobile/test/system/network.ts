// The phone's connection: real HTTP, which a test can cut.
import http from 'node:http';
import { text } from 'node:stream/consumers';

const isHeldOpen = (url) => /[?&]wait=[1-9]/.test(url);

export function createNetwork() {
  const requests = new Set();
  const dropRequests = () => requests.forEach((request) => request.destroy(new Error('Network request failed')));
  let isOnline = true;
  let isStalled = false;
  let listeners = [];

  const send = (url, { method = 'GET', headers, body, signal } = {}) =>
    new Promise((resolve, reject) => {
      if (!isOnline) throw new Error('Network request failed');
      const request = http.request(url, { method, headers, signal, agent: false }, (response) =>
        text(response).then(
          (body) => resolve({ status: response.statusCode, headers: response.headers, body }),
          reject,
        ),
      );
      requests.add(request);
      request.on('error', reject).on('close', () => requests.delete(request));
      request.end(body ?? undefined);
    });

  /** The part of XMLHttpRequest that axios uses. */
  const xmlHttpRequestFor = (app) =>
    class {
      onloadend = null;
      headers = {};
      aborter = new AbortController();
      open = (method, url) => Object.assign(this, { method, url });
      setRequestHeader = (name, value) => (this.headers[name] = value);
      getAllResponseHeaders = () => '';
      abort = () => this.aborter.abort();
      send(body) {
        const { method, url, headers, aborter, timeout } = this;
        if (isStalled) return void app.call(() => app.wait(timeout || Infinity)).then(() => this.ontimeout());
        app
          .call(() => send(url, { method, headers, body, signal: aborter.signal }), { isWork: !isHeldOpen(url) })
          .then(
            (reply) => Object.assign(this, { status: reply.status, responseText: reply.body }).onloadend(),
            (error) => this.onerror(error),
          );
      }
    };

  return {
    send,
    dropRequests,

    /** Connected, but no answer ever comes. Each request uses up its whole timeout. */
    stall: () => void (isStalled = true),

    setOnline(online) {
      isOnline = online;
      isStalled = false;
      if (!online) dropRequests();
      for (const listener of listeners) listener({ isConnected: online, isInternetReachable: online });
    },

    connect(app) {
      listeners = [];
      globalThis.XMLHttpRequest = xmlHttpRequestFor(app);
      // Expo would otherwise put its own fetch, which needs a native module, in place of this one.
      process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
      globalThis.fetch = async (url, options) => {
        const { status, headers, body } = await app.call(() => send(url, options));
        return new Response(body, { status, headers });
      };
      jest.doMock('@react-native-community/netinfo', () => ({
        configure() {},
        addEventListener: (listener) => listeners.push(listener),
      }));
    },

    disconnect() {
      listeners = [];
      dropRequests();
    },
  };
}
