import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Language } from '../schemas.ts';

export type PublicRequest = FastifyRequest<{ Querystring: { lang?: string } }>;

const LANGUAGES_OF_SPAIN = ['es', 'ca', 'gl', 'eu'];

/** Returns Spanish for any language of Spain or no preference, and English for the others. */
export function getLanguage(request: PublicRequest): Language {
  const { lang } = request.query;
  if (lang === 'es' || lang === 'en') return lang;
  // The usual header starts with Spanish at full weight, and needs no parsing.
  if (/^es(-\w+)?(,|$)/.test(request.headers['accept-language'] ?? '')) return 'es';
  const preferred = new Negotiator(request).language([...LANGUAGES_OF_SPAIN, 'en']);
  return preferred && preferred !== 'en' ? 'es' : 'en';
}

export function prefersJson(request: FastifyRequest): boolean {
  // The substring test spares a browser's long header from being parsed.
  if (!request.headers.accept?.includes('application/json')) return false;
  const mediaType = new Negotiator(request).mediaType(['text/html', 'application/json']);
  return mediaType === 'application/json';
}
