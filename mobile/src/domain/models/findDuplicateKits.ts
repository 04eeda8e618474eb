import { isWishlistKit, type Model } from '../inventory/model';
import { memoizeByReference } from '../memoizeByReference';
import { normalizeCode } from '../paintText/normalize';

type Kit = Pick<Model, 'id' | 'maker' | 'kitNumber'>;

const normalizeKit = memoizeByReference((kit: Kit) => ({
  maker: normalizeCode(kit.maker ?? ''),
  kitNumber: normalizeCode(kit.kitNumber ?? ''),
}));

/** Returns the other owned kits with kit's number. Makers reuse numbers, so known makers must match. */
export function findDuplicateKits(models: readonly Model[], kit: Kit): Model[] {
  const { maker, kitNumber } = normalizeKit(kit);
  if (kitNumber === '') return [];
  return models.filter(model => {
    const other = normalizeKit(model);
    const hasSameMaker = maker === '' || other.maker === '' || maker === other.maker;
    const isOwned = model.status !== 'disposed' && !isWishlistKit(model);
    return model.id !== kit.id && isOwned && other.kitNumber === kitNumber && hasSameMaker;
  });
}
