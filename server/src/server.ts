import { buildApp } from './app';
import type { ServerContext } from './context';
import { migrateDatabase } from './db/migrate';
import { createFeatures } from './features';
import { startJobRunner } from './jobs/runner';

export interface RunningServer {
  url: string;
  /** Finishes requests and jobs in progress, then closes the database pool. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and runs jobs. */
export async function startServer(context: ServerContext): Promise<RunningServer> {
  await migrateDatabase(context);
  const features = await createFeatures(context);
  const app = await buildApp(context, features);
  const jobRunner = await startJobRunner(context, features);
  const url = await app.listen({ host: context.config.HOST, port: context.config.PORT });

  return {
    url,
    async stop() {
      await Promise.all([app.close(), jobRunner.stop()]);
      await context.db.destroy();
    },
  };
}
