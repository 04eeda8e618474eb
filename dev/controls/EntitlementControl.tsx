import { Chip, ChipRow, Section } from '@tinlet/mobile/src/components/primitives';
import {
  entitlementSchema,
  type EntitlementStatus,
} from '@tinlet/mobile/src/domain/account/entitlement';
import { createAuthorizationHeaders } from '@tinlet/mobile/src/services/api/apiClient';
import type { Services } from '@tinlet/mobile/src/services/createServices';
import axios from 'axios';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { devControlsStore } from './devControlsStore';

interface EntitlementControlProps {
  services: Services;
  onChange: () => void;
}

export function EntitlementControl({ services, onChange }: EntitlementControlProps): ReactNode {
  const session = services.session.getSession();
  if (session === null) return null;
  const { entitlement } = services.getAccountServices(session.account.id);
  const headers = createAuthorizationHeaders(session.token);

  async function setStatus(status: EntitlementStatus): Promise<void> {
    devControlsStore.setState({ receiptToken: null });
    await axios.put(`${services.serverUrl}/dev/entitlement`, { status }, { headers });
    await entitlement.refreshEntitlement();
    onChange();
  }

  return (
    <Section title="Set the entitlement">
      <ChipRow isWrapping>
        {entitlementSchema.shape.status.options.map(status => (
          <Chip key={status} label={capitalize(status)} onPress={() => setStatus(status)} />
        ))}
      </ChipRow>
    </Section>
  );
}
