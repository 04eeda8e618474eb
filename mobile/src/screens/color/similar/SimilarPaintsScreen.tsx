import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EquivalentList } from './EquivalentList';
import { SimilarityFilterChips } from './SimilarityFilterChips';
import { SimilarPaintList } from './SimilarPaintList';
import type { SimilarityTab } from './useMatchSections';
import { NotInCatalog } from '../../../components/catalog/NotInCatalog';
import { PaintRowLayout } from '../../../components/paint/PaintRowLayout';
import { Badge, Header, Screen, Tabs, useIsNarrowLayout } from '../../../components/primitives';
import { usePaint } from '../../../hooks/catalog/usePaints';
import type { ScreenProps } from '../../../routes/appRoutes';

export function SimilarPaintsScreen({ route }: ScreenProps<'SimilarPaints'>): ReactNode {
  const { t } = useTranslation();
  const paint = usePaint(route.params.paintId);
  const isNarrow = useIsNarrowLayout();
  const unnamedStandard = paint?.standards.find(standard => !paint.name.includes(standard));
  const [tab, setTab] = useState<'equivalents' | SimilarityTab>('equivalents');

  if (!paint) return <NotInCatalog />;
  return (
    <Screen background="surface">
      <Header title={t('color.similar.title')}>
        <PaintRowLayout
          paint={paint}
          accessory={!isNarrow && unnamedStandard && <Badge label={unnamedStandard} />}
        />
        <Tabs<typeof tab>
          options={[
            { value: 'equivalents', label: t('equivalents.title') },
            { value: 'standards', label: t('color.similar.standardsTab') },
            { value: 'color', label: t('color.similar.colorTab') },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab !== 'equivalents' && <SimilarityFilterChips tab={tab} />}
      </Header>
      {tab === 'equivalents' ? (
        <EquivalentList reference={paint} onShowClosest={() => setTab('color')} />
      ) : (
        <SimilarPaintList key={tab} reference={paint} tab={tab} onChangeTab={setTab} />
      )}
    </Screen>
  );
}
