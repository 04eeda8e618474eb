import { normalizeText, splitWords } from '../paintText/normalize';
import { parseStockStatus, type StockStatus } from '../paintText/parseStockStatus';
import { parseWordList } from '../paintText/vocabulary';

/** `unclear` is a text that concerns the stock, but whose meaning the user has to be asked for. */
export type RemarkStatus = StockStatus | 'unclear';

// The word lists cover English, German, French, Spanish and Japanese, and are model-labelled.

/** Words that leave a status unchanged: "Paints I still need" means "need". */
const FILLER_WORDS = new Set(
  parseWordList(
    'i my must is are still already also currently paints colors things list ich muss meine noch schon bereits ' +
      'farben déjà peintures ya pinturas',
  ),
);
const JAPANESE_FILLER_PATTERN = /^[をはが]|の?(?:もの|物|塗料|リスト)$/g;

const STOCK_WORDS = new Set(
  parseWordList(
    'still yet soon todo pending incoming required find source noch demnächst ersetzen ' +
      'trocken encore prochains sec séché aún todavía pendiente pendientes reponer seco ' +
      'not dont havent without left get buying looking shopping except finished sale sell gave lent ' +
      'borrowed lost binned threw replace refill order ordered longer nicht alle verkauft verschenkt außer pas ' +
      'faut besoin sauf courses commandé vendu fini deseos quiero busco compra compras pedir pedido vendido acabó excepto',
  ),
);
/** Parts of words that are inflected or compounded, and phrases. */
const STOCK_STEMS = (
  'no more|pick up|used up|kein|fehl|brauch|benötig|besorg|bestellt|' +
  'kaufen|einkauf|wunsch|manqu|acheter|achats|necesit|falta|comprar|注文|買う|買い|未購入|購入リスト|' +
  '欲し|ほしい|不足|切れ|ていない|てない|予定|次回|補充|必要'
)
  .split('|')
  .map(normalizeText);
/** A task in the infinitive, such as "à prendre", "zu holen" or "por conseguir", without its accents. */
const TASK_PATTERN = /(?:^a|\bpor) [a-z]{3,}(?:ar|er|ir|re)$|\bzu [a-z]{3,}en$/;

/** The text of a receipt, such as "Order 1042" or "Thank you for your order", is no status. */
const RECEIPT_PATTERN =
  /\b(?:your|thanks?|ihre?n?|votre|gracias) |^(?:order|commande|pedido) (?:\d|no?\b|num|summary|confirm|date|detail|total)|注文(?:番号|内容|日)/;

function concernsStock(words: readonly string[]): boolean {
  const text = words.join(' ');
  if (RECEIPT_PATTERN.test(text)) return false;
  const isStockWord = (word: string): boolean =>
    STOCK_WORDS.has(word) || ['toBuy', 'notOwned'].includes(parseStockStatus(word) ?? '');
  return (
    words.some(isStockWord) ||
    TASK_PATTERN.test(text) ||
    STOCK_STEMS.some(stem => text.includes(stem))
  );
}

/** Reads a heading or a note in free text. Returns null if it does not concern the stock. */
export function parseStockRemark(text: string): RemarkStatus | null {
  const words = splitWords(text.replace(JAPANESE_FILLER_PATTERN, ''));
  const coreText = words.filter(word => !FILLER_WORDS.has(word)).join(' ');
  const status = parseStockStatus(text) ?? parseStockStatus(coreText);
  return status ?? (concernsStock(splitWords(text)) ? 'unclear' : null);
}
