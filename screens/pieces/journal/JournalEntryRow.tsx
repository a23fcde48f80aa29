import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ThemedText } from '../../../components/display/ThemedText';
import { isEditableEntry } from '../../../services/journal/journalEntries';
import type { JournalEntry } from '../../../services/journal/listJournalPage';
import { EntryHeading } from './EntryHeading';
import { EntryPhotos } from './EntryPhotos';
import { TimelineRow } from './TimelineRow';

const KIND_MARKERS = {
  note: { icon: NotebookPen, tone: 'info' },
  photo: { icon: Camera, tone: 'info' },
  stage: { icon: ArrowRight, tone: 'neutral' },
  firing: { icon: Flame, tone: 'primary' },
} as const;

export function JournalEntryRow({ entry }: { entry: JournalEntry }): ReactNode {
  const navigation = useNavigation();
  const { id: entryId, pieceId, firingId } = entry;
  const editAction = {
    label: 'Edit entry',
    icon: Pencil,
    onPress: () => navigation.navigate('JournalEntryEditor', { pieceId, entryId }),
  };
  const firingAction =
    firingId === null
      ? undefined
      : {
          label: 'Open firing',
          icon: ChevronRight,
          onPress: () => navigation.navigate('FiringDetail', { firingId }),
        };

  return (
    <TimelineRow {...KIND_MARKERS[entry.kind]}>
      <EntryHeading
        title={getEntryTitle(entry)}
        occurredAt={entry.occurredAt}
        action={isEditableEntry(entry) ? editAction : firingAction}
      />
      {entry.kind !== 'firing' && entry.text !== '' && (
        <ThemedText selectable>{entry.text}</ThemedText>
      )}
      {entry.photos.length > 0 && <EntryPhotos photos={entry.photos} />}
    </TimelineRow>
  );
}

function getEntryTitle({ kind, text, fromStage, toStage, photos }: JournalEntry): string {
  switch (kind) {
    case 'note':
      return 'Note';
    case 'photo':
      return photos.length > 1 ? `${photos.length} photos` : 'Photo';
    case 'stage':
      return [fromStage, toStage].join(' → ');
    case 'firing':
      return text;
  }
}
