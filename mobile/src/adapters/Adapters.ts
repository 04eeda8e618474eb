import type { BarcodeScanner } from './BarcodeScanner';
import type { Billing } from './Billing';
import type { BlobStore } from './BlobStore';
import type { CameraPermission } from './CameraPermission';
import type { CloudDrive } from './CloudDrive';
import type { DatePicker } from './DatePicker';
import type { Device } from './Device';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { FileTransfer } from './FileTransfer';
import type { Haptics } from './Haptics';
import type { IdentityProvider } from './IdentityProvider';
import type { ImageProcessor } from './ImageProcessor';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { Links } from './Links';
import type { Logger } from './Logger';
import type { PhotoPicker } from './PhotoPicker';
import type { PixelReader } from './PixelReader';
import type { SecretStore } from './SecretStore';
import type { Sharing } from './Sharing';
import type { Sockets } from './Sockets';

/** Everything the app needs from the platform. An entry point supplies it. */
export interface Adapters {
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  blobStore: BlobStore;
  cameraPermission: CameraPermission;
  cloudDrive: CloudDrive;
  datePicker: DatePicker;
  device: Device;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  links: Links;
  logger: Logger;
  photoPicker: PhotoPicker;
  pixelReader: PixelReader;
  secretStore: SecretStore;
  sharing: Sharing;
  sockets: Sockets;
}
