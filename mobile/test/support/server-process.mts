// The real server, in a process of its own because Jest can't load it. The tests call it over IPC.
import { CLIENT_ID, clientFor, setUpHousehold, startTestServer } from '../../../server/test/harness';
import { endTrial } from '../../../server/test/trial';

const server = await startTestServer();
let tokenRequests = [];

const calls = {
  describe: () => ({ url: server.url, clientId: CLIENT_ID }),
  setClock: server.setClock,
  idToken: ({ name, subject }) => server.idToken(name, { sub: subject }),
  setUpHousehold: (options) => setUpHousehold(server, options),
  request: (token, verb, route, body) => clientFor(server.url, token)[verb](route, body ?? undefined),
  endTrial: (person) => endTrial(server, person).then(() => true),
  tokenRequests: () => tokenRequests,

  /** Whoever goes through Google's page next is this person. */
  chooseGoogleAccount({ name, subject }) {
    tokenRequests = [];
    server.google.service.removeAllListeners('beforeTokenSigning').on('beforeTokenSigning', ({ payload }, request) => {
      if (!tokenRequests.includes(request.body)) tokenRequests.push(request.body);
      Object.assign(payload, { sub: subject, name, email: `${name}@example.com`, email_verified: true });
    });
  },
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await calls[name](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => server.stop().finally(() => process.exit()));
process.send({ id: 'started' });
