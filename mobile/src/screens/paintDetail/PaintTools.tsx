import Blend from 'lucide-react-native/icons/blend';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plane from 'lucide-react-native/icons/plane';
import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToModelSheet } from '../../components/model/AddToModelSheet';
import { AddToListSheet } from '../../components/paint/AddToListSheet';
import { ActionSheet, ToolTile, ToolTileRow } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { createComponent } from '../../domain/inventory/paintRequirement';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useAppNavigation } from '../../routes/appRoutes';

export function PaintTools({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guardEdit = useEditGuard();
  const [openSheet, setOpenSheet] = useState<'menu' | 'lists' | 'models' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const paintId = paint.id;
  const hasNoColor = paint.hex === null;
  return (
    <ToolTileRow>
      <ToolTile
        icon={EqualApproximately}
        label={t('catalog.detail.similar')}
        onPress={() => navigation.push('SimilarPaints', { paintId })}
      />
      <ToolTile
        icon={Radar}
        label={t('home.tools.colorMap')}
        isDisabled={hasNoColor}
        onPress={() => navigation.push('ColorMap', { source: { kind: 'paint', paintId } })}
      />
      <ToolTile
        icon={Blend}
        label={t('catalog.detail.scheme')}
        isDisabled={hasNoColor}
        onPress={() => navigation.push('SchemeWheel', { paintId })}
      />
      <ToolTile
        icon={FlaskConical}
        label={t('home.tools.mix')}
        isDisabled={hasNoColor}
        onPress={() => navigation.push('Mix', { target: { kind: 'paint', paintId } })}
      />
      <ToolTile
        icon={ListPlus}
        label={t('catalog.detail.addTo')}
        onPress={guardEdit(() => setOpenSheet('menu'))}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('catalog.detail.addTo')}
        actions={[
          {
            label: t('lists.addSheet.title'),
            icon: ListPlus,
            onPress: () => setOpenSheet('lists'),
          },
          {
            label: t('models.addToModel.title'),
            icon: Plane,
            onPress: () => setOpenSheet('models'),
          },
        ]}
        onClose={closeSheet}
      />
      <AddToListSheet isVisible={openSheet === 'lists'} paintIds={[paintId]} onClose={closeSheet} />
      <AddToModelSheet
        isVisible={openSheet === 'models'}
        components={[createComponent({ paintIds: [paintId] })]}
        onClose={closeSheet}
      />
    </ToolTileRow>
  );
}
