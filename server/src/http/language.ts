import { type Language, languageSchema } from '@harupum/domain/account';
import type { FastifyRequest } from 'fastify';

const acceptedLanguageSchema = languageSchema.catch('ko');

/** Returns the supported language that Accept-Language prefers, by default Korean. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return acceptedLanguageSchema.parse(request.languages(languageSchema.options));
}
