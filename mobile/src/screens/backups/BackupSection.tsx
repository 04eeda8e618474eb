import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import FileInput from 'lucide-react-native/icons/file-input';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from './backup';
import { IconTile, ListRow, RowGroup, Section } from '../../components/primitives';
import { useFormatters } from '../../hooks/localization/useFormatters';

interface BackupSectionProps {
  title: string;
  backups: Backup[];
  onSelect: (backup: Backup) => void;
}

const KIND_TILES = {
  hourly: { icon: Clock, tone: 'neutral' },
  daily: { icon: CalendarCheck, tone: 'neutral' },
  beforeImport: { icon: FileInput, tone: 'accent' },
  beforeRemoval: { icon: Trash, tone: 'accent' },
  beforeRestore: { icon: RotateCcw, tone: 'accent' },
  serverRollback: { icon: LifeBuoy, tone: 'warning' },
} as const;

export function BackupSection({ title, backups, onSelect }: BackupSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (backups.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {backups.map(backup => (
          <ListRow
            key={backup.id}
            leading={<IconTile {...KIND_TILES[backup.kind]} />}
            label={formatDateTime(backup.savedAt)}
            description={t(`backups.kinds.${backup.kind}`)}
            onPress={() => onSelect(backup)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
