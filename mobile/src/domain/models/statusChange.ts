import type { ModelFields, ModelStatus } from '../inventory/model';

type StatusFields = Pick<ModelFields, 'status' | 'isOnWishlist' | 'startDate' | 'finishDate'>;

/** A date becomes today only for a change that happens now; an unknown earlier date stays unknown. */
export function changeStatus(
  model: StatusFields,
  status: ModelStatus,
  today: string,
): Required<StatusFields> {
  const { isOnWishlist = false, startDate = null, finishDate = null } = model;
  if (status === model.status) return { status, isOnWishlist, startDate, finishDate };

  const fields = { status, isOnWishlist: false, startDate, finishDate };
  switch (status) {
    case 'planned':
      return { ...fields, startDate: null, finishDate: null };
    case 'building':
      return {
        ...fields,
        startDate: model.status === 'planned' ? today : startDate,
        finishDate: null,
      };
    case 'finished':
      return { ...fields, finishDate: model.status === 'disposed' ? finishDate : today };
    case 'disposed':
      return fields;
  }
}
