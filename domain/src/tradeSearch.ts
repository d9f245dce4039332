import { type TradeId, tradeIdSchema, TRADES } from './trades.ts';

function normalizeTerm(term: string): string {
  return term
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s·,./]/g, '');
}

function filterTradeIds(matchesTerm: (term: string) => boolean): TradeId[] {
  return tradeIdSchema.options.filter((id) => {
    const { labels, synonyms } = TRADES[id];
    return [id, ...Object.values(labels), ...synonyms].map(normalizeTerm).some(matchesTerm);
  });
}

/**
 * Returns the trades whose id, label or synonym equals `searchText`. Without one, returns those
 * that contain it (형틀) or that it contains (타일공). An empty `searchText` matches every trade.
 */
export function findTradeIds(searchText: string): TradeId[] {
  const searchTerm = normalizeTerm(searchText);
  const exactMatches = filterTradeIds((term) => term === searchTerm);
  if (exactMatches.length > 0) return exactMatches;
  return filterTradeIds((term) => term.includes(searchTerm) || searchTerm.includes(term));
}
