import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useToday } from '../../../contexts/TodayContext';
import { formatPlainAmount } from '../../../domain/money';
import { useEventQuery } from '../../../hooks/markets/useEventQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { EventForm } from './EventForm';

const BLANK_VALUES = { name: '', endDate: null, venue: '', stallFee: '', openingFloat: '' };

export function EventEditorScreen({
  navigation,
  route,
}: RootScreenProps<'EventEditor'>): ReactNode {
  const today = useToday();
  const eventId = route.params?.eventId;
  return (
    <Screen>
      <StackHeader title={eventId === undefined ? 'New event' : 'Edit event'} exit="close" />
      {eventId === undefined ? (
        <EventForm
          initialValues={{ ...BLANK_VALUES, date: today }}
          onSaved={id => navigation.replace('EventDetail', { eventId: id })}
        />
      ) : (
        <SavedEventForm eventId={eventId} onSaved={() => navigation.goBack()} />
      )}
    </Screen>
  );
}

function SavedEventForm(props: { eventId: string; onSaved: () => void }): ReactNode {
  const money = useMoneyFormatter();
  return (
    <QueryView query={useEventQuery(props.eventId)} keepsDataOnError>
      {({ name, date, endDate, venue, stallFee, openingFloat }) => (
        <EventForm
          {...props}
          initialValues={{
            name,
            date,
            endDate,
            venue,
            stallFee: formatPlainAmount(stallFee, money),
            openingFloat: formatPlainAmount(openingFloat, money),
          }}
        />
      )}
    </QueryView>
  );
}
