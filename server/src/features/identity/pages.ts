import { readFileSync } from 'node:fs';

import type { Language } from '@tonkla/domain/language';
import { LOGO } from '@tonkla/domain/logo';
import { PALETTES } from '@tonkla/domain/palette';
import type { AuthorizationRequest } from '@tonkla/domain/schemas/session';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

import type { ApiError } from '../../http/apiError';
import { identityPageText } from '../../locales/identity';
import { resolvePackageFile, TEMPLATES_DIRECTORY } from '../../paths';
import type { RouteScope } from '../feature';

const FONT_NAMES_BY_WEIGHT = { 400: '400Regular', 700: '700Bold' };

const templates = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

export interface IdentityPage {
  template: 'emailForm' | 'codeForm' | 'error';
  language: Language;
  /** Travels through the forms as hidden fields, which is why the pages need no cookie. */
  authorization?: AuthorizationRequest;
  email?: string;
  /** A refused code, kept so that one wrong digit can be corrected. */
  code?: string;
  error?: ApiError;
}

export function sendIdentityPage(reply: FastifyReply, page: IdentityPage): FastifyReply {
  const html = templates.render(page.template, {
    ...page,
    errorMessage: page.error?.translations[page.language],
    text: identityPageText[page.language],
    fontWeights: Object.keys(FONT_NAMES_BY_WEIGHT),
    palettes: PALETTES,
    logo: LOGO,
  });
  return reply
    .code(page.error?.statusCode ?? 200)
    .type('text/html; charset=utf-8')
    .send(html);
}

export function registerFontRoutes(app: RouteScope): void {
  for (const [weight, name] of Object.entries(FONT_NAMES_BY_WEIGHT)) {
    const font = readFileSync(resolvePackageFile(`@expo-google-fonts/anuphan/${name}/Anuphan_${name}.ttf`));
    app.get(`/identity/anuphan-${weight}.ttf`, { schema: { hide: true } }, (_request, reply) =>
      reply.header('cache-control', 'public, max-age=31536000, immutable').type('font/ttf').send(font),
    );
  }
}
