import { Button, Dialog, ListRow, RowGroup } from '@tinlet/mobile/src/components/primitives';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';

import { useAccountChoiceStore } from './accountChoiceStore';

export function AccountChooser(): ReactNode {
  const resolveChoice = useAccountChoiceStore(state => state.resolveChoice);
  if (resolveChoice === null) return null;
  return (
    <Dialog isVisible icon={FlaskConical} title="Test logins" onClose={() => resolveChoice(null)}>
      <RowGroup>
        <ListRow
          label="Demo account"
          description="A stash, lists and builds"
          onPress={() => resolveChoice('demo')}
        />
        <ListRow
          label="Fresh account"
          description="Starts with nothing"
          onPress={() => resolveChoice('fresh')}
        />
      </RowGroup>
      <Button label="Cancel" variant="secondary" onPress={() => resolveChoice(null)} />
    </Dialog>
  );
}
