import { union } from 'es-toolkit';

import { type Heading, type PaintEntry } from './paintEntry';
import { LANGUAGES } from '../language';
import { formatShareText } from '../lists/formatPaint';
import type { PaintResolver } from '../paintText/createPaintResolver';
import { isCodeOrNumber, type PaintCells } from '../paintText/parseQuery';
import { parseStockStatus } from '../paintText/parseStockStatus';
import { createMatch, isCertain, type Resolution } from '../paintText/resolution';

/** "brand – code – name", whose middle part can be empty or absent. */
const SHARE_LINE_PATTERN = /^([^–]+) – (?:([^–]*?) ?– )?(.+)$/;
const QUALIFIED_NAME_PATTERN = /^(.+) \(([^(]+)\)$/;

/** A line that ends in a qualifier, such as "(enamel)", is the one that the app writes for a paint. */
function resolveShareLine(line: string, cells: PaintCells, resolver: PaintResolver): Resolution {
  const { catalog } = resolver;
  const resolution = resolver.resolveCells(cells);
  const [, name, qualifier] = QUALIFIED_NAME_PATTERN.exec(cells.name!) ?? [];
  const qualifiedPaints = (name ? ['', qualifier] : []).flatMap(
    range => resolver.resolveCells({ ...cells, name, range }).paints,
  );
  const paints = union(resolution.paints, qualifiedPaints).filter(paint =>
    LANGUAGES.some(
      language =>
        formatShareText([paint], language, key => catalog.getAttributeLabel(key, language)) ===
        line,
    ),
  );
  // The first release wrote no binder, so a line without one can mean either.
  const isSettled =
    paints.length === 1 && (paints[0]!.qualifier !== null || !isCertain(resolution));
  return isSettled ? createMatch(paints[0]!) : resolution;
}

/** Returns null unless line has the form of the app's shared text. */
export function readShareLine(
  line: string,
  heading: Heading,
  resolver: PaintResolver,
): PaintEntry | null {
  const [, brand, code = '', name = ''] = SHARE_LINE_PATTERN.exec(line) ?? [];
  if (!brand) return null;
  const cells = { brand, code, name };
  const resolution = resolveShareLine(line, cells, resolver);
  // A word processor also puts this dash into "XF-1 – Flat Black" and "AK – 11001, 11029".
  const nameSpans = resolver.labelSpans(name);
  if (
    nameSpans.some(
      span => span.kind === 'quantity' && !resolution.paints[0]?.name.includes(span.text),
    )
  )
    return null;
  if (resolver.isBrand(brand)) {
    const isOnePaint = resolution.status !== 'unknown' && resolution.otherSpans.length === 0;
    const isList = name.includes(',') || nameSpans.some(isCodeOrNumber);
    if (parseStockStatus(name) || (isList && !(isOnePaint && (code || resolution.hasName))))
      return null;
  } else {
    const { hasCode, hasName } = resolver.resolveSpans(resolver.labelSpans(brand), heading.context);
    const isPaint = hasCode || (hasName && isCertain(resolver.resolveText(brand, heading.context)));
    if (
      isPaint ||
      /\d/.test(brand) ||
      isCertain(resolver.resolveText(line)) ||
      resolver.isBrand(name)
    )
      return null;
  }
  const customPaint = { brandName: brand, code: code || null, name, hex: null };
  const stock = heading.stock;
  return { sourceText: line, cells, heading, resolution, stock, customPaint, isText: false };
}
