import type { TFunction } from 'i18next';

import type { Model } from '../../../domain/inventory/model';

/** For example "For Spitfire and 1 more"; undefined when models is empty. */
export function describeModels(
  t: TFunction,
  phrase: 'forModel' | 'completesModel',
  [firstModel, ...otherModels]: readonly Model[],
): string | undefined {
  if (!firstModel) return undefined;
  const model = firstModel.name;
  return otherModels.length === 0
    ? t(`lists.shopping.${phrase}`, { model })
    : t(`lists.shopping.${phrase}s`, { model, count: otherModels.length });
}
