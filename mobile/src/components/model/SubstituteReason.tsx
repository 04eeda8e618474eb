import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Substitute } from '../../domain/models/substitutes';
import { ReasonLine } from '../color/ReasonLine';
import { Text, wrappingLineStyle } from '../primitives';

interface SubstituteReasonProps {
  substitute: Substitute;
  /** Starts the line. */
  children?: ReactNode;
}

export function SubstituteReason({ substitute, children }: SubstituteReasonProps): ReactNode {
  const { t } = useTranslation();
  const { source, equivalent } = substitute;
  return (
    <View style={wrappingLineStyle}>
      {children}
      {source !== 'ranking' && (
        <Text variant="label" color="secondaryText">
          {t(`requiredPaints.substitutes.${source}`)}
        </Text>
      )}
      {equivalent && <ReasonLine equivalent={equivalent} />}
    </View>
  );
}
