import {
  hashKey,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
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

/**
 * Runs a use case, then refreshes every query on screen. `mutate` ignores a repeat of the call in
 * progress, because both taps of a double tap can arrive before a render disables the button.
 */
export function useServiceMutation<Input = void, Result = void>(
  runService: (context: ServiceContext, input: Input) => Promise<Result>,
  { errorDisplay = 'toast', failureMessage }: ServiceMutationOptions = {},
): ServiceMutation<Input, Result> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const pendingInputHash = useRef<string | null>(null);

  const mutation = useMutation<Result, Error, Input>({
    mutationFn: input => runService(context, input),
    onError: error => {
      if (errorDisplay === 'toast') {
        showToast({ message: getErrorMessage(error, failureMessage), isError: true });
      }
    },
    onSettled: () => {
      pendingInputHash.current = null;
      // Not awaited: a screen that deletes its record leaves before its own query fails.
      void refreshQueries(queryClient);
    },
  });

  const { mutate: startMutation } = mutation;
  const mutate = useCallback<typeof startMutation>(
    (...args) => {
      const inputHash = hashKey([args[0]]);
      if (inputHash === pendingInputHash.current) return;
      pendingInputHash.current = inputHash;
      startMutation(...args);
    },
    [startMutation],
  );

  return { ...mutation, mutate };
}
