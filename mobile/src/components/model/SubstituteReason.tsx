import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Substitute } from '../../domain/models/substitutes';
import { ReasonLine } from '../color/ReasonLine';
import { Text } from '../primitives';

export function SubstituteReason({ substitute }: { substitute: Substitute }): ReactNode {
  const { t } = useTranslation();
  const { source, equivalent } = substitute;
  return (
    <>
      {source !== 'ranking' && (
        <Text variant="label" color="secondaryText">
          {t(`requiredPaints.substitutes.${source}`)}
        </Text>
      )}
      {equivalent && <ReasonLine equivalent={equivalent} />}
    </>
  );
}
