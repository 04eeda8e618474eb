import type { Paint } from './paint';
import { convertHexToLab } from '../color/convertColor';
import type { CustomPaint } from '../inventory/customPaint';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeText } from '../search/normalize';

function buildPaint({ id, brandName, code, name, hex }: CustomPaint): Paint {
  return {
    id,
    brand: {
      id: `custom/${normalizeText(brandName)}`,
      name: brandName,
      aliases: [],
      popularityRank: Number.MAX_SAFE_INTEGER,
    },
    type: null,
    code,
    name,
    hex,
    lab: hex === null ? null : convertHexToLab(hex),
    standards: [],
    binder: null,
    attributeKeys: [],
    appearanceCategory: 'opaque',
    section: 'model',
    volumeMl: null,
    variantGroupId: id,
    isDiscontinued: false,
    replacementId: null,
    codeAliases: [],
    barcodes: [],
    sortIndex: 0,
  };
}

/** Returns the same object for the same customPaint, so that memoized rows do not render again. */
export const convertCustomPaint = memoizeByReference(buildPaint);
