import { copyCanvasKit, getWebServerArguments, runExpo } from './expoCli';
import { DEV_API_PORT, DEV_APP_PORT, DEV_APP_URL } from '../server/addresses';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://127.0.0.1:${DEV_API_PORT}`;
console.log(`Using the API at ${apiUrl}. Its REDIRECT_URIS must include ${DEV_APP_URL}/sign-in`);

copyCanvasKit();
await runExpo(getWebServerArguments(DEV_APP_PORT), { EXPO_PUBLIC_API_URL: apiUrl });
