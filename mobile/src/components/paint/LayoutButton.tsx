import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaintLayout } from './PaintList';
import { IconButton } from '../primitives';

interface LayoutButtonProps {
  layout: PaintLayout;
  onChange: (layout: PaintLayout) => void;
}

export function LayoutButton({ layout, onChange }: LayoutButtonProps): ReactNode {
  const { t } = useTranslation();
  const isGrid = layout === 'grid';
  return (
    <IconButton
      icon={isGrid ? List : LayoutGrid}
      variant="muted"
      label={t(isGrid ? 'catalog.browser.showList' : 'catalog.browser.showGrid')}
      onPress={() => onChange(isGrid ? 'list' : 'grid')}
    />
  );
}
