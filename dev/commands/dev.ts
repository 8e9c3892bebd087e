import type { MailMessage } from '@tonkla/server/mail/mailer';

import { copyCanvasKit, getWebServerArguments, spawnExpo } from './expoCli';
import { loadSamples } from '../samples/loadSamples';
import { INVESTOR, NEW_MEMBER } from '../samples/members';
import { DEV_API_PORT, DEV_APP_PORT, DEV_APP_URL, DEV_GATEWAY_PORT } from '../server/addresses';
import { DEV_DATABASE_URL, ensureDevDatabase } from '../server/databases';
import { startDevServer, type DevServer } from '../server/devServer';
import { startPriceSimulator } from '../server/priceSimulator';
import { ensureSamples } from '../server/sampleGuard';

function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\n── Mail to ${to}: ${subject}\n${text.trim()}\n──`);
}

function printSummary({ apiUrl, context }: DevServer, hasSamples: boolean): void {
  const members = hasSamples
    ? `${INVESTOR.email} (with holdings), ${NEW_MEMBER.email} (brand new), or any other address`
    : 'any address. This database holds other data, so it gets no samples or simulated prices';
  console.log(`
  App          ${DEV_APP_URL}
  API          ${apiUrl}
  Back office  API_URL=${apiUrl} OFFICE_KEY=${context.config.OFFICE_KEY}
  Sign in as   ${members}
  Mail, with the sign-in codes, is printed here. Ctrl-C stops everything.
`);
}

async function runDevEnvironment(): Promise<void> {
  await ensureDevDatabase();
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    appUrls: [DEV_APP_URL, `http://127.0.0.1:${DEV_APP_PORT}`],
    apiPort: DEV_API_PORT,
    gatewayPort: DEV_GATEWAY_PORT,
    onMail: printMail,
  });
  const hasSamples = await ensureSamples(server.context.pool, () => {
    console.log('Filling the database with samples…');
    return loadSamples(server);
  });
  const stopSimulator = hasSamples ? await startPriceSimulator(server) : undefined;

  copyCanvasKit();
  const expoProcess = spawnExpo(getWebServerArguments(DEV_APP_PORT), {
    EXPO_PUBLIC_API_URL: server.apiUrl,
    EXPO_PUBLIC_PUSH_URL: server.pushUrl,
  });
  printSummary(server, hasSamples);

  await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    expoProcess.on('exit', resolve);
  });
  process.exitCode = expoProcess.exitCode ?? 0;
  expoProcess.kill();
  stopSimulator?.();
  await server.stop();
}

await runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
