import type { Language } from '@harupum/domain/account';
import { TRADES } from '@harupum/domain/trades';
import { findTradeIds } from '@harupum/domain/tradeSearch';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the labels of the trades that match `text`. */
export function suggestTrades(text: string, language: Language): string[] {
  return findTradeIds(text)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((id) => TRADES[id].labels[language]);
}
