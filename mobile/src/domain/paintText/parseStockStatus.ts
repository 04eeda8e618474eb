import { normalizeText } from './normalize';

/** `yes` and `no` answer the header of their column. The others stand on their own. */
export type StockStatus = 'yes' | 'no' | 'owned' | 'notOwned' | 'low' | 'toBuy';

/** Whole phrases in our five languages (model-labelled), so that "needs thinning" is none. */
const PHRASES_BY_STATUS: Record<StockStatus, string> = {
  yes: 'yes|y|x|true|ok|ja|j|wahr|oui|vrai|sí|verdadero|はい',
  no: 'no|n|none|false|not yet|nein|noch nicht|falsch|non|pas encore|faux|falso|いいえ',
  owned:
    'have|have it|got|got it|own|owned|in stock|stash|full|new|open|opened|unopened|sealed|in use|' +
    "on hand|plenty|j'ai|持っている|手持ち|" +
    'vorhanden|habe|im besitz|auf lager|voll|neu|angebrochen|possédé|en stock|plein|neuf|entamé|' +
    'tengo|lo tengo|lleno|nuevo|abierto|所持|所有|あり|有|有り|在庫あり|購入済|購入済み|未開封|使用中',
  notOwned:
    'empty|out|out of stock|missing|used up|dried|dried out|dried up|gone|sold|unowned|leer|fehlt|' +
    'eingetrocknet|aufgebraucht|vide|épuisé|manquant|vacío|agotado|falta|なし|無|無し|未所持|' +
    '在庫なし|在庫切れ|空',
  low:
    'low|running low|low stock|almost empty|nearly empty|almost gone|half|half full|half empty|' +
    'fast leer|halb voll|wenig|presque vide|casi vacío|queda poco|poco|残りわずか|残り少ない|少ない',
  toBuy:
    'want|wanted|wish|wishlist|wish list|need|needed|buy|to buy|need to buy|want to buy|to order|' +
    'to get|reorder|restock|shopping list|kaufen|zu kaufen|nachkaufen|bestellen|wunsch|wunschliste|' +
    "einkaufsliste|acheter|à acheter|à racheter|à commander|liste d'achats|comprar|por comprar|" +
    'need to get|need to order|to purchase|brauche|einkaufszettel|liste de courses|necesito|' +
    'lista de deseos|' +
    'para comprar|lista de compra|lista de la compra|購入予定|要購入|欲しい|買う|買い物リスト',
};

const STATUS_BY_PHRASE = new Map(
  Object.entries(PHRASES_BY_STATUS).flatMap(([status, phrases]) =>
    phrases.split('|').map(phrase => [normalizeText(phrase), status as StockStatus] as const),
  ),
);
const NEGATION_PATTERN = /^(?:not yet|not|no|dont|do not|noch nicht|nicht|non|pas|plus) /;
const CHECK_MARK_PATTERN = /^[○◯〇◎●✓✔☑✅]\ufe0f?$/;
const CROSS_MARK_PATTERN = /^[×✕✖✗✘❌☐–—-]\ufe0f?$/;
const MAX_STATUS_LENGTH = 30;

export function isCheckMark(text: string): boolean {
  return CHECK_MARK_PATTERN.test(text);
}

/** Returns null for an unknown text, whose meaning the user has to be asked for. */
export function parseStockStatus(text: string): StockStatus | null {
  if (text.length > MAX_STATUS_LENGTH) return null;
  if (isCheckMark(text)) return 'yes';
  if (CROSS_MARK_PATTERN.test(text)) return 'no';
  const phrase = normalizeText(text);
  const status = STATUS_BY_PHRASE.get(phrase);
  if (status) return status;
  // Both "not owned" and "No (empty)" mean that the paint is missing.
  const negatedStatus = STATUS_BY_PHRASE.get(phrase.replace(NEGATION_PATTERN, ''));
  return negatedStatus === 'owned' || negatedStatus === 'notOwned' ? 'notOwned' : null;
}
