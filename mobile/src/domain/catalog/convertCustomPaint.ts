import { type AppearanceCategory, DEFAULT_PAINT_FIELDS, type Paint } from './paint';
import { convertHexToLab } from '../color/convertColor';
import type { CustomPaint } from '../inventory/customPaint';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeText } from '../paintText/normalize';

export const ATTRIBUTE_KEY_BY_APPEARANCE: Record<AppearanceCategory, string> = {
  opaque: 'opacity.opaque',
  metallic: 'effect.metallic',
  transparent: 'opacity.transparent',
};

function buildPaint({ id, brandName, code, name, hex, appearanceCategory }: CustomPaint): Paint {
  return {
    ...DEFAULT_PAINT_FIELDS,
    id,
    brand: {
      id: `custom/${normalizeText(brandName)}`,
      name: brandName,
      aliases: [],
      formerIds: [],
      popularityRank: Number.MAX_SAFE_INTEGER,
    },
    type: null,
    code,
    name,
    hex,
    lab: hex === null ? null : convertHexToLab(hex),
    binder: null,
    attributeKeys: appearanceCategory ? [ATTRIBUTE_KEY_BY_APPEARANCE[appearanceCategory]] : [],
    appearanceCategory: appearanceCategory ?? 'opaque',
    section: 'model',
    volumeMl: null,
    variantGroupId: id,
    isDiscontinued: false,
    sortIndex: 0,
  };
}

/** Returns the same object for the same customPaint, so that memoized rows do not render again. */
export const convertCustomPaint = memoizeByReference(buildPaint);
