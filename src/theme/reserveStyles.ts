import type { Adjustment } from '../modules/records/types';
import type { RecordStyle } from './recordStyles';

/** The icon and colour of the balance and of each reserve. */
export const RESERVE_STYLES: Record<Adjustment['target'], RecordStyle> = {
  balance: { icon: 'wallet-outline', iconColor: 'brandText' },
  tax: { icon: 'business-outline', iconColor: 'tax' },
  emergency: { icon: 'umbrella-outline', iconColor: 'emergency' },
};
