/** The development entry point: the real server with stand-ins and a demo, beside Expo's dev server. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { buildServer } from '../src/build-server';
import { jobs } from '../src/features/features';
import { startWorker } from '../src/jobs/worker';
import { runEntryPoint } from '../src/operator-error';
import { readSettings } from '../src/settings';
import { extractCode } from '../test/stand-ins/mailbox';
import { createStandInServices } from '../test/stand-ins/stand-in-services';
import { describeDemoAccounts } from './demo/people';
import { seedDemo } from './demo/seed-demo';
import { markDemoSeeded, openDemoDatabase } from './demo-database';
import { pickLanAddress } from './lan-address';
import { addMailboxPage } from './mailbox-page';
import { requireFreePort, runExpo } from './network';
import { serveDemoClip, updateDemoClipUrl } from './serve-demo-clip';

await runEntryPoint(async () => {
  const { values: options } = parseArgs({
    options: {
      reset: { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
    },
  });
  const settings = readSettings(
    'DATABASE_URL',
    'TOKEN_SECRET',
    'PORT',
    'TIME_ZONE',
    'STAFF_SECOND_FACTOR',
  );
  const appPort = Number(process.env.APP_PORT);
  const hostname = options.lan
    ? pickLanAddress(networkInterfaces(), process.env.LAN_ADDRESS)
    : 'localhost';
  const appUrl = `http://${hostname}:${appPort}`;
  const serverUrl = `http://${hostname}:${settings.PORT}`;
  await requireFreePort('PORT', settings.PORT);
  await requireFreePort('APP_PORT', appPort);

  const { db, pool, isSeeded } = await openDemoDatabase(settings.DATABASE_URL, options);
  const services = createStandInServices(db, settings.TOKEN_SECRET, {
    publicUrl: appUrl,
    timeZone: settings.TIME_ZONE,
    staffSecondFactor: settings.STAFF_SECOND_FACTOR,
  });
  const server = await buildServer(services, {
    extraOrigins: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  });
  addMailboxPage(server, services.mailer);
  await serveDemoClip(server);

  if (!isSeeded) {
    console.log('Seeding the demo...');
    await seedDemo({ ...services, server }, pool);
    await markDemoSeeded(pool);
  }
  await updateDemoClipUrl(db, serverUrl);

  services.mailer.onMail = (mail) => {
    const code = extractCode(mail);
    console.log(code ? `Code for ${mail.to}: ${code}` : `Mail for ${mail.to}: ${mail.subject}`);
  };
  const worker = await startWorker(pool, services, jobs);
  await server.listen({ host: options.lan ? '0.0.0.0' : 'localhost', port: settings.PORT });
  console.log(
    `\nApp      ${appUrl}\nAPI      ${serverUrl}/api\nMailbox  ${serverUrl}/mailbox\n\n${describeDemoAccounts()}\n`,
  );

  await runExpo({ port: appPort, apiUrl: `${serverUrl}/api`, isLan: options.lan });
  await server.close();
  await worker.stop();
  await pool.end();
});
