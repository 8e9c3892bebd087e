import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolves a file of an installed package. Unlike a relative URL, it gives the same path from src/ and dist/. */
export const resolvePackageFile = createRequire(import.meta.url).resolve;

const SERVER_DIRECTORY = path.dirname(resolvePackageFile('@tonkla/server/package.json'));

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const TEMPLATES_DIRECTORY = path.join(SERVER_DIRECTORY, 'templates');
