// Runs the real server with the samples for Jest, whose sandbox cannot load it. Stops when its parent disconnects.
import { createAuthorizationCode } from '@tonkla/server/features/identity/authorizationCodes';

import { startBackend } from './backend';
import { populateInvestor } from './sampleInvestor';
import { loadSamples } from '../../dev/samples/loadSamples';
import { startLoopbackServer } from '../../dev/server/loopbackServer';

const backend = await startBackend('http://localhost');
await loadSamples(backend);
const { userId } = await populateInvestor(backend);

// Stands in for the sample investor filling in the identity page.
const authorizer = await startLoopbackServer(async (request, response) => {
  const params = new URL(request.url, backend.apiUrl).searchParams;
  const code = await createAuthorizationCode(backend.context, userId, params.get('code_challenge'));
  response.end(`${params.get('redirect_uri')}?code=${code}&state=${params.get('state')}`);
});

process.send({ EXPO_PUBLIC_API_URL: backend.apiUrl, AUTHORIZER_URL: authorizer.url });
process.on('disconnect', () => Promise.all([authorizer.stop(), backend.stop()]));
