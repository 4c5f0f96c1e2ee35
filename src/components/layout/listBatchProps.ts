import type { FlatListProps } from 'react-native';

/** The props with which a `FlatList` mounts its rows in tasks of about one frame. */
export const LIST_BATCH_PROPS = {
  // In screen heights. The default of 21 would keep about 200 rows mounted.
  windowSize: 5,
  maxToRenderPerBatch: 3,
  // With the default of 50 ms, such small batches would fall behind a fling.
  updateCellsBatchingPeriod: 16,
} satisfies Partial<FlatListProps<unknown>>;
