import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  BillingError,
  type BillingErrorReason,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../platform/interfaces/billing';
import { useAccount } from '../account/useAccount';
import { useManualSync } from '../account/useManualSync';
import { useSyncState } from '../account/useSync';

type BillingRequest = 'purchase' | 'restore' | 'sync';

/** `entitled` is visible only while the entitlement has not reached this device. */
export type PaywallStatus = PurchaseOutcome | RestoreOutcome | BillingErrorReason | 'offline';

export interface Paywall {
  displayPrice: string | undefined;
  isLoadingPrice: boolean;
  activeRequest: BillingRequest | null;
  status: PaywallStatus | null;
  /** Set when the next step is to repeat a failed request, so that Buy must not be offered. */
  retry: (() => void) | undefined;
  purchase(): void;
  restore(): void;
}

const MUTATION_KEY = ['billing'];

export function usePaywall(): Paywall {
  const { billing } = useAccount();
  const { isOnline } = useSyncState();
  const { syncNow } = useManualSync();
  const queryClient = useQueryClient();

  const product = useQuery({
    queryKey: ['product'],
    queryFn: () => billing.getProduct(),
    enabled: isOnline,
    retry: false,
  });
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    networkMode: 'always',
    async mutationFn(request: BillingRequest) {
      const outcome = request === 'sync' ? 'entitled' : await billing[request]();
      if (outcome === 'entitled') await syncNow();
      return outcome;
    },
  });

  function sendRequest(request: BillingRequest): void {
    // `mutation.isPending` changes only at the next render, which is too late for a double tap.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(request);
  }

  function getStatus(): PaywallStatus | null {
    const { data: outcome, error } = mutation;
    const result = error instanceof BillingError ? error.reason : outcome;
    const isPaid = result === 'entitled' || result === 'verificationUnavailable';
    if (!isOnline && !isPaid) return 'offline';
    if (result) return result;
    if (error) return 'purchaseFailed';
    return product.isError ? 'storeUnavailable' : null;
  }

  const status = getStatus();

  function getRetry(): Paywall['retry'] {
    if (status === 'entitled') return () => sendRequest('sync');
    if (status === 'verificationUnavailable') return () => sendRequest('restore');
    if (status === 'offline' || !product.isError) return undefined;
    return () => {
      mutation.reset();
      void product.refetch();
    };
  }

  return {
    displayPrice: product.data?.displayPrice,
    isLoadingPrice: product.isFetching && !product.isSuccess,
    activeRequest: mutation.isPending ? mutation.variables : null,
    status,
    retry: getRetry(),
    purchase: () => sendRequest('purchase'),
    restore: () => sendRequest('restore'),
  };
}
