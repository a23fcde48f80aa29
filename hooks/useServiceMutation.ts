import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServiceContext } from '../contexts/StudioContext';
import { useShowToast } from '../contexts/ToastContext';
import { getErrorMessage } from '../messages/getErrorMessage';
import type { ServiceContext } from '../services/serviceContext';
import { refreshQueries } from './queryClient';

export type ServiceMutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

interface ServiceMutationOptions {
  /** `inline` means that the caller shows `mutation.error`, as `FormBody` does. */
  errorDisplay?: 'toast' | 'inline';
  /** The toast for a failure that is not a broken rule, if "couldn't be saved" does not fit. */
  failureMessage?: string;
}

/** Runs a use case, then refreshes every query on screen. */
export function useServiceMutation<Input = void, Result = void>(
  runService: (context: ServiceContext, input: Input) => Promise<Result>,
  { errorDisplay = 'toast', failureMessage }: ServiceMutationOptions = {},
): ServiceMutation<Input, Result> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: input => runService(context, input),
    onError: error => {
      if (errorDisplay === 'toast') {
        showToast({ message: getErrorMessage(error, failureMessage), isError: true });
      }
    },
    // Not awaited: a screen that deletes its record leaves before its own query fails.
    onSettled: () => void refreshQueries(queryClient),
  });
}
