import { useMutation, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';

import type { HttpClient } from '@/api/httpClient';
import { useServices } from '@/services/context';

import { useOwnerId } from './useSession';

interface ActionOptions<Input, Result> {
  send(http: HttpClient, input: Input): Promise<Result>;
  /** The resources to refresh afterwards, whether the action succeeded or was refused. */
  invalidates?: QueryKey[];
  onSuccess?(result: Result, input: Input): unknown;
  /** Replaces the default, which shows the error in a toast. */
  onError?(error: Error): void;
}

export interface Action<Input = void, Result = void> {
  /** Ignored while an earlier call is pending, so a double tap counts once. `onSuccess` is skipped after an unmount. */
  run(input: Input, onSuccess?: (result: Result) => void): void;
  isPending: boolean;
  /** Lets a control show its new value before the server confirms it. */
  pendingInput: Input | undefined;
}

/** A write to the server. */
export function useAction<Input = void, Result = void>({
  send,
  invalidates = [],
  onSuccess,
  onError,
}: ActionOptions<Input, Result>): Action<Input, Result> {
  const { http, queryClient, showError } = useServices();
  const ownerId = useOwnerId();
  const isRunning = useRef(false);

  function refreshResources(): Promise<unknown> {
    return Promise.all(invalidates.map((key) => queryClient.invalidateQueries({ queryKey: [ownerId, ...key] })));
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => send(http, input),
    async onSuccess(result, input) {
      await onSuccess?.(result, input);
      await refreshResources();
    },
    onError(error) {
      (onError ?? showError)(error);
      void refreshResources();
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    isPending,
    pendingInput: isPending ? variables : undefined,
    run(input, afterSuccess) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input, { onSuccess: (result) => afterSuccess?.(result) });
    },
  };
}
