import Search from 'lucide-react-native/icons/search';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubstituteOptions } from './SubstituteOptions';
import { useFormatCallOut } from './useFormatCallOut';
import { hasChoice } from '../../domain/inventory/paintRequirement';
import { getCallOut } from '../../domain/models/callOut';
import { resolveComponent } from '../../domain/models/readiness';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { PaintPickerSheet } from '../catalog/PaintPickerSheet';
import { PaintRow } from '../paint/PaintRow';
import { Divider, ListRow, Sheet } from '../primitives';

interface SubstituteSheetProps extends ComponentProps<typeof SubstituteOptions> {
  /** Further action rows. */
  children?: ReactNode;
  onClose: () => void;
}

/** The call-out of a component, its substitutes, and a search for any other paint. */
export function SubstituteSheet({
  children,
  onClose,
  ...optionsProps
}: SubstituteSheetProps): ReactNode {
  const { component, stash, onChange } = optionsProps;
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const formatCallOut = useFormatCallOut();
  const [isSearching, setIsSearching] = useState(false);
  const { paint, status } = resolveComponent(component, stash);
  const callOut = getCallOut(component, stash);
  const title = formatCallOut(callOut);
  const isReplaced = hasChoice(component);
  const paints = callOut.paints.length === 0 && paint && !isReplaced ? [paint] : callOut.paints;

  if (isSearching) {
    return (
      <PaintPickerSheet
        isVisible
        isSingle
        title={t('requiredPaints.forCallOut', { callOut: title })}
        onSelect={([chosenPaint]) => onChange(chosenPaint!)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isVisible isPadded={false} title={title} onClose={onClose}>
      {paints.map(listedPaint => (
        <PaintRow key={listedPaint.id} paint={listedPaint} />
      ))}
      {(status === 'missing' || isReplaced) && <SubstituteOptions {...optionsProps} />}
      <Divider />
      <ListRow
        icon={Search}
        label={t('requiredPaints.chooseAnother')}
        onPress={guardEdit(() => setIsSearching(true))}
      />
      {children}
    </Sheet>
  );
}
