import type { Language } from '@harupum/domain/account';
import { TRADES } from '@harupum/domain/trades';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the labels of the trades that have `text` in a label or a synonym. */
export function suggestTrades(text: string, language: Language): string[] {
  const searchTerm = text.trim().normalize('NFC').toLowerCase();

  return Object.values(TRADES)
    .filter(({ labels, synonyms }) =>
      [...Object.values(labels), ...synonyms].some((term) =>
        term.toLowerCase().includes(searchTerm),
      ),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ labels }) => labels[language]);
}
