import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaintSetActionBar } from './PaintSetActionBar';
import { PaintSetContents } from './PaintSetContents';
import { NotInCatalog } from '../../components/catalog/NotInCatalog';
import { Header, Screen } from '../../components/primitives';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import type { ScreenProps } from '../../routes/appRoutes';

export function PaintSetScreen({ route }: ScreenProps<'PaintSet'>): ReactNode {
  const { t } = useTranslation();
  const paintSet = useCatalog().getPaintSet(route.params.paintSetId);
  if (!paintSet) return <NotInCatalog />;
  return (
    <Screen>
      <Header title={t('paintSets.title')} />
      <PaintSetContents paintSet={paintSet} />
      <PaintSetActionBar paintSet={paintSet} />
    </Screen>
  );
}
