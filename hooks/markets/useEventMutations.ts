import type { EventValues } from '../../domain/marketEvents';
import type { TillCounts } from '../../domain/reconciliation';
import {
  closeEvent,
  createEvent,
  deleteEvent,
  reopenEvent,
  saveTillCounts,
  updateEvent,
} from '../../services/markets/eventChanges';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** Creates the event if `eventId` is undefined. Resolves to its id. */
export function useSaveEventMutation(eventId?: string): ServiceMutation<EventValues, string> {
  return useServiceMutation(
    async (context, values) => {
      if (eventId === undefined) return createEvent(context, values);
      await updateEvent(context, { eventId, values });
      return eventId;
    },
    { errorDisplay: 'inline' },
  );
}

export function useSaveTillCountsMutation(eventId: string): ServiceMutation<TillCounts> {
  return useServiceMutation((context, counts) => saveTillCounts(context, { eventId, counts }), {
    errorDisplay: 'inline',
  });
}

export function useCloseEventMutation(eventId: string): ServiceMutation<TillCounts> {
  return useServiceMutation((context, counts) => closeEvent(context, { eventId, counts }), {
    errorDisplay: 'inline',
  });
}

export function useReopenEventMutation(): ServiceMutation<string> {
  return useServiceMutation(reopenEvent);
}

export function useDeleteEventMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteEvent);
}
