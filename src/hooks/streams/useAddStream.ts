import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';

/**
 * Returns the function that opens the form for a new stream, or the Paywall at the plan's limit.
 * `reserveStreamId` supplies the new stream's id to a caller that needs to know it.
 */
export function useAddStream(reserveStreamId?: () => string): () => void {
  const navigation = useNavigation();
  const { store } = useAccount();
  const limits = usePlanLimits();

  return () => {
    if (limits.canActivateStream(store.getLedger().streams))
      navigation.navigate('StreamForm', { streamId: reserveStreamId?.() });
    else navigation.navigate('Paywall', { reason: 'streams' });
  };
}
