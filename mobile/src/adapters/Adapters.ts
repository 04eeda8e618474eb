import type { Billing } from './Billing';
import type { Device } from './Device';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { IdentityProvider } from './IdentityProvider';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { Links } from './Links';
import type { SecretStore } from './SecretStore';
import type { Sharing } from './Sharing';

/** Everything the app needs from the platform. An entry point supplies it. */
export interface Adapters {
  billing: Billing;
  device: Device;
  fileStore: FileStore;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  links: Links;
  secretStore: SecretStore;
  sharing: Sharing;
}
