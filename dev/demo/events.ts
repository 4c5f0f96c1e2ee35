import type { IsoDate } from '../../src/modules/dates/types';
import type { Ledger } from '../../src/modules/ledger/types';
import type { RecordWrite } from '../../src/modules/records/types';
import type { Random } from '../createRandom';
import type { ProfileDefinition } from './profiles';

export const CURRENCY = 'USD';
export const HISTORY_DAYS = 365;

/** One action of the demo user. */
export interface DemoEvent {
  date: IsoDate;
  buildWrites(ledger: Ledger): RecordWrite[];
}

export interface PlanContext {
  profile: ProfileDefinition;
  random: Random;
  startDate: IsoDate;
  today: IsoDate;
}

export function roundToMultiple(value: number, increment: number): number {
  return Math.round(value / increment) * increment;
}
