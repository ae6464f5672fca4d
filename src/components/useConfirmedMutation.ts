import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { confirmAction } from './ConfirmationHost';

type Confirmation = Parameters<typeof confirmAction>[0];

/** A mutation that asks first. `confirmAndMutate` does nothing while an earlier call is still running. */
export function useConfirmedMutation(confirmation: Confirmation, options: UseMutationOptions) {
  const { mutate, isPending } = useMutation(options);

  async function requestConfirmation() {
    if (!isPending && (await confirmAction(confirmation))) mutate();
  }

  return { confirmAndMutate: () => void requestConfirmation(), isPending };
}
