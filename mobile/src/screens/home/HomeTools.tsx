import Blend from 'lucide-react-native/icons/blend';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pipette from 'lucide-react-native/icons/pipette';
import Radar from 'lucide-react-native/icons/radar';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolTile, ToolTileRow } from '../../components/primitives';
import { useAppNavigation } from '../../routes/appRoutes';

export function HomeTools(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ToolTileRow>
      <ToolTile
        icon={Radar}
        label={t('home.tools.colorMap')}
        onPress={() => navigate('ColorMap', { source: { kind: 'stash' } })}
      />
      <ToolTile
        icon={Blend}
        label={t('home.tools.schemes')}
        onPress={() => navigate('SchemeWheel', {})}
      />
      <ToolTile
        icon={FlaskConical}
        label={t('home.tools.mix')}
        onPress={() => navigate('Mix', {})}
      />
      <ToolTile
        icon={Pipette}
        label={t('home.tools.photoColor')}
        onPress={() => navigate('PhotoColor', {})}
      />
      <ToolTile
        icon={Ruler}
        label={t('home.tools.scale')}
        onPress={() => navigate('ScaleCalculator')}
      />
    </ToolTileRow>
  );
}
