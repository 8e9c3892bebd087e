import { runExpo } from './expoCli';

await runExpo(process.argv.slice(2));
