import { sortBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Option } from '../../../components/primitives';
import { useModels } from '../../../hooks/models/useModels';
import { useShopStore } from '../../../store/services';

/** The shops that models name, by id, with their last published names. */
export function useShopOptions(): Option<string>[] {
  const models = useModels();
  const shopsById = useShopStore(state => state.shopsById);
  return useMemo(() => {
    const shops = uniqBy(
      models.flatMap(model => model.shop ?? []),
      shop => shop.id,
    );
    const options = shops.map(({ id, name }) => ({
      value: id,
      label: shopsById[id]?.name ?? name,
    }));
    return sortBy(options, ['label']);
  }, [models, shopsById]);
}
