import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MixResults } from './MixResults';
import { TargetChooser } from './TargetChooser';
import { useTargetColor } from './useTargetColor';
import { Swatch } from '../../../components/paint/Swatch';
import {
  EmptyState,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../../components/primitives';
import type { MixTarget, ScreenProps } from '../../../routes/appRoutes';

export function MixScreen({ route }: ScreenProps<'Mix'>): ReactNode {
  const { t } = useTranslation();
  const { modelId } = route.params;
  const [target, setTarget] = useState(route.params.target);
  const [isChangingTarget, setIsChangingTarget] = useState(false);
  const color = useTargetColor(target);

  // Back leaves the chooser for the current target, not the screen.
  usePreventRemove(useIsFocused() && isChangingTarget, () => setIsChangingTarget(false));

  function chooseTarget(chosenTarget: MixTarget): void {
    setTarget(chosenTarget);
    setIsChangingTarget(false);
  }

  if (!color || isChangingTarget) {
    return (
      <Screen>
        <Header title={t('color.mix.title')} />
        <TargetChooser modelId={modelId} onChoose={chooseTarget} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('color.mix.title')} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Swatch paint={color.paint ?? color} />}
            label={color.name}
            description={color.description}
            trailing={
              <IconButton
                icon={Pencil}
                variant="tonal"
                label={t('color.mix.changeTarget')}
                onPress={() => setIsChangingTarget(true)}
              />
            }
          />
        </RowGroup>
        {color.hex === null ? (
          <EmptyState
            title={t('color.mix.noColor.title')}
            message={t('color.mix.noColor.message')}
          />
        ) : (
          <MixResults
            targetHex={color.hex}
            targetName={color.name}
            targetKey={target?.kind === 'standard' ? target.standard : color.paint?.variantGroupId}
            targetPaint={color.paint}
            modelId={modelId}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
