import { addDays } from '../dates/days';
import { getMonthEnd, getMonthStart } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import type { Stream } from '../records/types';
import type { PremiumFeature } from './paywallReason';

const FREE_STREAM_LIMIT = 2;
const FREE_HISTORY_DAYS = 90;
export const CHART_MONTH_COUNTS = [3, 6, 12] as const;
export const FORECAST_DAY_COUNTS = [30, 60, 90] as const;

const EARLIEST_DATE = '0000-01-01';

export type MonthAccess = 'open' | 'partlyLocked' | 'locked';

/** What one plan allows on one day. Limits hide and lock; they never change a total. */
export interface PlanLimits {
  /** The earliest date whose entries are visible. */
  historyStartDate: IsoDate;
  maxChartMonthCount: number;
  maxForecastDayCount: number;
  canUseFeature(feature: PremiumFeature): boolean;
  isDateHidden(date: IsoDate): boolean;
  getMonthAccess(month: IsoMonth): MonthAccess;
  /** Whether a stream can be created, or restored from the archive. */
  canActivateStream(streams: readonly Stream[]): boolean;
  /** The active streams that can be edited and take payments. `streams` must be oldest first. */
  listWritableStreams(streams: readonly Stream[]): Stream[];
  /** Whether `streamId` is active but over the limit. It can still be archived. */
  isStreamReadOnly(streams: readonly Stream[], streamId: string | null): boolean;
}

function listActiveStreams(streams: readonly Stream[]): Stream[] {
  return streams.filter(({ isArchived }) => !isArchived);
}

export function getPlanLimits(isPremium: boolean, today: IsoDate): PlanLimits {
  const streamLimit = isPremium ? Infinity : FREE_STREAM_LIMIT;
  const historyStartDate = isPremium ? EARLIEST_DATE : addDays(today, -FREE_HISTORY_DAYS);
  return {
    historyStartDate,
    maxChartMonthCount: isPremium ? Math.max(...CHART_MONTH_COUNTS) : CHART_MONTH_COUNTS[0],
    maxForecastDayCount: isPremium ? Math.max(...FORECAST_DAY_COUNTS) : FORECAST_DAY_COUNTS[0],
    canUseFeature: () => isPremium,
    isDateHidden: date => date < historyStartDate,
    getMonthAccess: month => {
      if (getMonthStart(month) >= historyStartDate) return 'open';
      return getMonthEnd(month) < historyStartDate ? 'locked' : 'partlyLocked';
    },
    canActivateStream: streams => listActiveStreams(streams).length < streamLimit,
    listWritableStreams: streams => listActiveStreams(streams).slice(0, streamLimit),
    isStreamReadOnly: (streams, streamId) =>
      listActiveStreams(streams).findIndex(({ id }) => id === streamId) >= streamLimit,
  };
}
