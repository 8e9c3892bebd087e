// Builds the dev entry into dev/dist, for browser tests, screenshots and benchmarks.
import { copyCanvasKit, runExpo } from './expoCli';

copyCanvasKit();
await runExpo(['export', '--platform', 'web', 'dev']);
