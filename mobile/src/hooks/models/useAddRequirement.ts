import type { Model } from '../../domain/inventory/model';
import type { RequirementComponent } from '../../domain/inventory/paintRequirement';
import {
  createRequirementEdits,
  replaceOrAppendRequirement,
} from '../../domain/models/requirementList';
import { useAdapters } from '../../store/services';
import { useDispatchEdit } from '../inventory/useDispatchEdit';

export interface RequirementDraft {
  /** One component for a paint, several for a mix. */
  components: RequirementComponent[];
  usage?: string;
  /** The paint id or standard that a mix replaces in a model that requires it. */
  replacedKey?: string;
}

export function useAddRequirement({
  components,
  usage,
  replacedKey,
}: RequirementDraft): (model: Model, undoMessage: string) => Promise<boolean> {
  const { device } = useAdapters();
  const dispatchEdit = useDispatchEdit();
  return (model, undoMessage) => {
    const addition = { id: device.createUuid(), usage: usage ?? null, components };
    const requirements = replaceOrAppendRequirement(model.requirements, addition, replacedKey);
    return dispatchEdit(createRequirementEdits(model.id, model.requirements, requirements), {
      undoMessage,
    });
  };
}
