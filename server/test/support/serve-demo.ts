/**
 * A child process for the app's Jest tests, which cannot import the server. It sends its parent the
 * address of a seeded demo and the token of the account in its argument, and stops on disconnect.
 */
import { once } from 'node:events';
import { seedDemo } from '../../dev/demo/seed-demo';
import { signIn } from './account-factories';
import createTemplateDatabase from './create-template-database';
import { startTestApp } from './start-test-app';

const disconnection = once(process, 'disconnect');
const dropTemplateDatabase = await createTemplateDatabase();
const app = await startTestApp().finally(dropTemplateDatabase);
try {
  await seedDemo(app, app.pool);
  const { token } = await signIn(app, process.argv[2]);
  process.send({ url: await app.server.listen({ host: '127.0.0.1', port: 0 }), token });
  await disconnection;
} finally {
  await app.stop();
}
