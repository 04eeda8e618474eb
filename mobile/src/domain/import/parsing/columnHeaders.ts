/** Headers of a column that holds either codes or row numbers. */
export const NUMBER_HEADERS = 'number|nummer|numéro|番号|no|nr|n°|num|id';

/**
 * Header spellings in English, German, French, Spanish and Japanese (model-labelled), separated by
 * "|". When several columns fit one field, the earlier spelling wins.
 */
export const HEADERS_BY_FIELD = {
  paintId: 'tinlet id',
  appearanceCategory: 'tinlet appearance',
  brand:
    'brand|brand name|manufacturer|maker|kit maker|company|make|mfr|mfg|producer|hersteller|marke|' +
    'firma|marque|fabricant|marca|fabricante|メーカー|メーカー名|ブランド',
  code:
    'code|paint code|color code|sku|kit number|kit no|paint number|paint no|color number|color no|' +
    'product code|item number|item no|item code|part number|part no|catalog number|cat no|ref|' +
    'reference|farbnummer|farbnr|farbcode|artikelnummer|artikelnr|art nr|referencia|código|品番|' +
    `色番号|型番|コード|カラー番号|${NUMBER_HEADERS}`,
  name:
    'paint name|color name|kit name|model name|name|title|farbname|bezeichnung|titel|nom|titre|' +
    'nombre|título|色名|名前|名称|商品名|品名|塗料名|キット名|kit|model|bausatz|modell|maquette|' +
    'modèle|maqueta|modelo|キット|paint|color|farbe|farbton|couleur|teinte|peinture|pintura|色|' +
    'カラー|塗料|product name|product|item|description|beschreibung|désignation|descripción',
  range:
    'paint class|range|product line|line|series|serie|sortiment|reihe|gamme|gama|línea|シリーズ',
  type: 'type|paint type|binder|medium|typ|art|farbtyp|farbart|tipo|種類|タイプ',
  size: 'size|volume|größe|inhalt|taille|contenance|tamaño|volumen|容量|サイズ',
  quantity:
    'quantity|qty|count|amount|bottles|pots|stock|anzahl|menge|stück|stk|bestand|quantité|qté|' +
    'cantidad|unidades|nombre|数量|個数|本数|在庫',
  hex: 'hex|hex code|hex color|rgb|preview|color',
  barcode: 'barcode|ean|upc|strichcode|code-barres|código de barras|バーコード|janコード',
  owned: 'owned|own|have|in stock|vorhanden|im besitz|possédé|en stock|tengo|所有|所持',
  toBuy: 'to buy|buy|wishlist|kaufen|zu kaufen|à acheter|comprar|por comprar|購入予定',
  favorite: 'favorite|favourite|favorit|favori|favorito|お気に入り',
  isLowStock: 'running low|low|fast leer|presque vide|queda poco|残りわずか',
  storageLocation:
    'location|storage|lagerort|standort|ort|emplacement|rangement|ubicación|保管場所|場所',
  scale: 'scale|maßstab|échelle|escala|スケール|縮尺',
  status: 'status|state|statut|état|estado|状態|ステータス',
  price: 'price|cost|paid|preis|kaufpreis|prix|precio|価格|値段',
  currency: 'currency|währung|devise|moneda|通貨',
  purchaseDate:
    "bought on|purchase date|purchased|kaufdatum|gekauft am|date d'achat|fecha de compra|購入日|" +
    'date|datum|fecha|日付',
  purchaseSource:
    'bought at|shop|store|source|gekauft bei|händler|magasin|boutique|tienda|購入店|購入先',
  shopId: 'tinlet shop id',
  requiredPaints: 'tinlet required paints',
  notes: 'notes|note|comments|comment|notizen|bemerkung|remarques|notas|メモ|備考',
} as const;

/** Headers that only a table of kits has. */
export const KIT_HEADERS =
  `${HEADERS_BY_FIELD.scale}|kit name|kit number|kit no|kit maker|model name|bausatz|` +
  'maquette|maqueta|キット名';
