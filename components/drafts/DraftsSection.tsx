import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDraftsQuery } from '../../hooks/drafts/useDraftsQuery';
import { Banner } from '../display/Banner';
import { RowGroup } from '../display/RowGroup';
import { SectionHeading } from '../layout/SectionHeading';
import { DraftRow } from './DraftRow';

const COLLAPSED_DRAFT_COUNT = 10;

/** Today's unfinished drafts. Renders nothing if there are none. */
export function DraftsSection(): ReactNode {
  const { data: drafts = [], error, refetch } = useDraftsQuery();
  const [isExpanded, setIsExpanded] = useState(false);

  if (error) {
    const action = { label: 'Load drafts again', onPress: () => void refetch() };
    return <Banner tone="danger" message="Your drafts couldn’t be loaded." action={action} />;
  }
  if (drafts.length === 0) return null;

  const shownDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  const expandAction = { label: `Show all ${drafts.length}`, onPress: () => setIsExpanded(true) };
  return (
    <View>
      <SectionHeading
        title="Drafts"
        action={shownDrafts.length < drafts.length ? expandAction : undefined}
      />
      <RowGroup>
        {shownDrafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </View>
  );
}
