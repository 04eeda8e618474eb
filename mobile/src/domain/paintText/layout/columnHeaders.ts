import { compactText, splitWords } from '../normalize';

/** Headers of a column that can hold codes, counts or row numbers. */
const NUMBER_HEADERS = 'number|nummer|numéro|番号|no|nr|n°|num|id';
const FINISHED_HEADERS = 'built|finished|completed|gebaut|fertig|terminé|terminado|完成';
/** Headers that are themselves a status, which a mark in the column gives to its row. */
const FLAG_HEADERS =
  'empty|not owned|missing|out of stock|gone|used up|dried out|ordered|on order|leer|bestellt|vide|vacío|' +
  FINISHED_HEADERS;
const SCALE_HEADERS = 'scale|maßstab|échelle|escala|スケール|縮尺';
const KIT_HEADERS = `${SCALE_HEADERS}|kit name|kit number|kit no|kit maker|model name|bausatz|maquette|maqueta|キット名`;

/**
 * Spellings in English, German, French, Spanish and Japanese (model-labelled). When several columns
 * fit one role, the earlier spelling wins. In a header such as "Qty owned", the earlier role wins.
 */
const HEADERS_BY_ROLE = {
  paintId: 'tinlet id',
  appearanceCategory: 'tinlet appearance',
  shopId: 'tinlet shop id',
  requiredPaints: 'tinlet required paints',
  toBuyQuantity: 'pots to buy',
  toBuy:
    'to buy|buy|want|wanted|need|needed|wishlist|wish|to order|reorder|restock|kaufen|zu kaufen|' +
    'nachkaufen|bestellen|wunsch|wunschliste|à acheter|acheter|racheter|commander|comprar|pedir|' +
    'shopping|shopping list|get|to get|einkaufsliste|quiero|購入予定|要購入|欲しい|買う',
  owned:
    'owned|own|have|got|in stock|vorhanden|besitz|habe|possédé|en stock|tengo|所有|所持|所持数',
  favorite: 'favorite|favourite|favorit|favori|favorito|お気に入り',
  isLowStock: 'running low|low|fast leer|presque vide|queda poco|残りわずか',
  price: 'price|cost|paid|preis|kaufpreis|prix|precio|価格|値段|単価',
  quantity:
    'quantity|qty|count|amount|bottles|pots|jars|tins|stock|anzahl|anz|menge|stück|stk|bestand|' +
    'quantité|qté|nb|cantidad|cant|unidades|uds|botes|数量|個数|本数|在庫|在庫数|数',
  hex: 'hex|rgb|preview',
  barcode: 'barcode|ean|upc|strichcode|code-barres|código de barras|バーコード|janコード',
  brand:
    'brand|manufacturer|maker|made by|company|make|mfr|mfg|producer|hersteller|marke|firma|' +
    'marque|fabricant|marca|fabricante|メーカー|メーカー名|ブランド',
  range:
    'range|class|line|series|serie|sortiment|reihe|gamme|gama|línea|シリーズ|type|binder|medium|' +
    'typ|art|farbtyp|farbart|tipo|種類|タイプ|finish|glanzgrad|finition|acabado',
  size: 'size|volume|ml|größe|inhalt|taille|contenance|tamaño|volumen|容量|サイズ',
  storageLocation:
    'location|storage|shelf|drawer|rack|regal|lagerort|standort|ort|emplacement|rangement|ubicación|保管場所|場所',
  scale: SCALE_HEADERS,
  status: `status|state|zustand|statut|état|estado|状態|ステータス|${FLAG_HEADERS}`,
  currency: 'currency|währung|devise|moneda|通貨',
  startDate:
    'started on|start date|date started|started|baubeginn|begonnen am|date de début|fecha de inicio|' +
    '製作開始日|開始日',
  finishDate:
    'finished on|completed on|finish date|completion date|date finished|date completed|finished date|' +
    'completed date|fertig am|fertiggestellt am|date de fin|fecha de fin|完成日',
  purchaseDate:
    "bought on|purchase date|purchased|kaufdatum|gekauft am|date d'achat|fecha de compra|購入日|" +
    'date|datum|fecha|日付',
  purchaseSource:
    'bought at|shop|store|source|gekauft bei|händler|magasin|boutique|tienda|購入店|購入先',
  notes:
    'notes|note|comments|comment|notizen|bemerkung|remarques|notas|メモ|備考|usage|use|part|step|' +
    'area|teil|bauteil|verwendung|schritt|pièce|étape|pieza|paso|部位|箇所|equivalent|alternative|' +
    'equiv|match|entspricht|equivalente|近似色',
  code:
    'code|codes|sku|kit number|kit no|paint number|paint no|color number|color no|item number|item no|' +
    'part number|part no|cat no|ref|reference|farbnummer|farbnr|farbcode|artikelnummer|artikelnr|' +
    `art nr|referencia|código|品番|色番号|色番|型番|コード|カラー番号|${NUMBER_HEADERS}`,
  name:
    'paint name|color name|kit name|model name|name|title|farbname|bezeichnung|titel|nom|titre|' +
    'nombre|título|色名|名前|名称|商品名|品名|塗料名|カラー名|キット名|kit|model|bausatz|modell|' +
    'maquette|modèle|maqueta|modelo|キット|paint|paints|color|colors|farbe|farbton|couleur|teinte|peinture|' +
    'pintura|色|カラー|塗料|subject|product|item|description|beschreibung|désignation|descripción',
};

export type ColumnRole = keyof typeof HEADERS_BY_ROLE;

export interface HeaderMatch {
  role: ColumnRole;
  /** Lower is better. */
  rank: number;
  /** False if only a word of the header is known, as in `paintBrand`. */
  isExact: boolean;
}

/** "Amount left" and "Don't have" do not mean what their other word does. */
const QUALIFIER_PATTERN = /\b(not|dont|nicht|left|remaining|min|minimum|used)\b/;
const MAX_HEADER_LENGTH = 40;
const MAX_HEADER_WORD_COUNT = 3;

const MATCH_BY_KEY = new Map(
  Object.entries(HEADERS_BY_ROLE)
    .flatMap(([role, headers]) => headers.split('|').map(header => ({ role, header })))
    .map(({ role, header }, rank): [string, HeaderMatch] => [
      compactText(header),
      { role: role as ColumnRole, rank, isExact: true },
    ]),
);
const KIT_HEADER_KEYS = new Set(KIT_HEADERS.split('|').map(compactText));
const FLAG_HEADER_KEYS = new Set(FLAG_HEADERS.split('|').map(compactText));
const FINISHED_HEADER_KEYS = new Set(FINISHED_HEADERS.split('|').map(compactText));
const NUMBER_HEADER_KEYS = new Set(NUMBER_HEADERS.split('|').map(compactText));

/** Ignores a unit or remark in parentheses, as in `Size (ml)`. */
function getHeaderKey(header: string): string {
  return header.length > MAX_HEADER_LENGTH
    ? ''
    : compactText(header.replace(/\(.*\)/, '').replace('#', 'no'));
}

export function matchHeader(header: string): HeaderMatch | undefined {
  const key = getHeaderKey(header);
  if (key === '' || MATCH_BY_KEY.has(key)) return MATCH_BY_KEY.get(key);
  const wordKeys = splitWords(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  if (wordKeys.length > MAX_HEADER_WORD_COUNT || QUALIFIER_PATTERN.test(wordKeys.join(' ')))
    return undefined;
  const [match] = wordKeys
    .flatMap(wordKey => MATCH_BY_KEY.get(wordKey) ?? [])
    .sort((first, second) => first.rank - second.rank);
  return match && { role: match.role, rank: match.rank + MATCH_BY_KEY.size, isExact: false };
}

/** Whether header is exactly that of a brand, a code or a name, of which every table has one. */
export function isIdentityHeader(header: string): boolean {
  const role = MATCH_BY_KEY.get(getHeaderKey(header))?.role;
  return role === 'brand' || role === 'code' || role === 'name' || role === 'barcode';
}

/** Whether only a table of kits has header. */
export function isKitHeader(header: string): boolean {
  return KIT_HEADER_KEYS.has(getHeaderKey(header));
}

export function isNumberHeader(header: string): boolean {
  return NUMBER_HEADER_KEYS.has(getHeaderKey(header));
}

export function isFlagHeader(header: string): boolean {
  return FLAG_HEADER_KEYS.has(getHeaderKey(header));
}

export function isFinishedHeader(header: string): boolean {
  return FINISHED_HEADER_KEYS.has(getHeaderKey(header));
}
