import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { EntryHeading } from './EntryHeading';
import { TimelineRow } from './TimelineRow';

/** The oldest point of every journal. It is not a stored entry. */
export function JournalStartRow({ createdAt }: { createdAt: number }): ReactNode {
  return (
    <TimelineRow icon={Sprout} tone="success" isLast>
      <EntryHeading title="Added to your studio" occurredAt={createdAt} />
    </TimelineRow>
  );
}
