import { Logger as WorkerLogger, parseCrontab, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import type { Feature } from '../features/feature';
import { redactEmailAddresses } from '../logger';

/** Leaves most of the pool's ten connections to HTTP requests. */
const JOB_CONCURRENCY = 3;

const RESTART_DELAY_MS = 5_000;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(redactEmailAddresses(message));
  });
}

export function createRunnerOptions({ pool, logger }: ServerContext, features: Feature[]): RunnerOptions {
  return {
    pgPool: pool,
    logger: createWorkerLogger(logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(features.flatMap((feature) => Object.entries(feature.tasks ?? {}))),
  };
}

/** Rejects if the first fetch fails, because graphile-worker caches that failure and never fetches again. */
async function startRunner(context: ServerContext, features: Feature[]): Promise<Runner> {
  const crontab = features.flatMap((feature) => feature.crontab ?? []).join('\n');
  const runner = await run({
    ...createRunnerOptions(context, features),
    parsedCronItems: parseCrontab(crontab),
    // Only batched results are retried. Unbatched, a connection lost during a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const fetchError = await new Promise((resolve) => {
    runner.events.once('job:start', () => resolve(null));
    runner.events.once('worker:getJob:empty', () => resolve(null));
    runner.events.once('worker:getJob:error', ({ error }) => resolve(error));
  });
  if (!fetchError) return runner;
  await runner.stop();
  throw fetchError;
}

/** Runs jobs until it is stopped. A runner that gives up during a long database outage is replaced. */
export async function startJobRunner(context: ServerContext, features: Feature[]): Promise<Pick<Runner, 'stop'>> {
  let activeRunner: Runner | undefined;
  let isStopped = false;

  async function replaceRunner(): Promise<void> {
    if (isStopped) return;
    activeRunner = await startRunner(context, features);
    activeRunner.events.once('stop', scheduleReplacement);
    if (isStopped) await activeRunner.stop();
  }

  function scheduleReplacement(): void {
    activeRunner = undefined;
    setTimeout(() => replaceRunner().catch(scheduleReplacement), RESTART_DELAY_MS).unref();
  }

  await replaceRunner();
  return {
    async stop() {
      isStopped = true;
      await activeRunner?.stop();
    },
  };
}
