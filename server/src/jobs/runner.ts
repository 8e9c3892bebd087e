import { Logger as WorkerLogger, parseCrontab, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import type { Feature } from '../features/feature';
import { redactEmailAddresses } from '../logger';

/** Leaves most of the pool's ten connections to HTTP requests. */
const JOB_CONCURRENCY = 3;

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

export function startJobRunner(context: ServerContext, features: Feature[]): Promise<Runner> {
  const crontab = features.flatMap((feature) => feature.crontab ?? []).join('\n');
  return run({ ...createRunnerOptions(context, features), parsedCronItems: parseCrontab(crontab) });
}
