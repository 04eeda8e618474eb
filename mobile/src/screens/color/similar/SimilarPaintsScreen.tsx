import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SimilarityFilterChips } from './SimilarityFilterChips';
import { SimilarPaintList } from './SimilarPaintList';
import type { SimilarityTab } from './useMatchSections';
import { NotInCatalog } from '../../../components/catalog/NotInCatalog';
import { PaintRowLayout } from '../../../components/paint/PaintRowLayout';
import { Badge, Header, Screen, Tabs, useIsNarrowLayout } from '../../../components/primitives';
import { usePaint } from '../../../hooks/catalog/usePaints';
import type { ScreenProps } from '../../../routes/appRoutes';

const TABS = ['standards', 'color'] as const;

export function SimilarPaintsScreen({ route }: ScreenProps<'SimilarPaints'>): ReactNode {
  const { t } = useTranslation();
  const paint = usePaint(route.params.paintId);
  const isNarrow = useIsNarrowLayout();
  const firstStandard = paint?.standards[0];
  const [tab, setTab] = useState<SimilarityTab>(firstStandard ? 'standards' : 'color');

  if (!paint) return <NotInCatalog />;
  return (
    <Screen background="surface">
      <Header title={t('color.similar.title')}>
        <PaintRowLayout
          paint={paint}
          accessory={!isNarrow && firstStandard && <Badge label={firstStandard} />}
        />
        <Tabs
          options={TABS.map(value => ({ value, label: t(`color.similar.${value}Tab`) }))}
          value={tab}
          onChange={setTab}
        />
        <SimilarityFilterChips />
      </Header>
      <SimilarPaintList key={tab} reference={paint} tab={tab} onChangeTab={setTab} />
    </Screen>
  );
}
