import { useAdapters } from '../../store/services';

const DRIVE_NAMES = { ios: 'iCloud Drive', android: 'Google Drive' };

export function useDriveName(): string {
  return DRIVE_NAMES[useAdapters().device.platform];
}
