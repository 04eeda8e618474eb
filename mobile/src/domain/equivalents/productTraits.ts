import { memoizeByReference } from '../memoizeByReference';

/** How two products of one color can differ. */
export interface ProductTraits {
  binderKey: string | undefined;
  finishKey: string | undefined;
  isSpray: boolean;
}

/** Paints share their attributeKeys arrays, so this runs once for hundreds of candidates. */
export const getProductTraits = memoizeByReference(
  (attributeKeys: readonly string[]): ProductTraits => ({
    binderKey: attributeKeys.find(key => key.startsWith('binder.')),
    finishKey: attributeKeys.find(key => key.startsWith('finish.')),
    isSpray: attributeKeys.includes('use.spray'),
  }),
);
