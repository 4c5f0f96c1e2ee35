import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate, IsoMonth } from '../modules/dates/types';
import type { PaywallReason } from '../modules/entitlements/paywallReason';
import type { EntryType, ReserveKind } from '../modules/records/types';

export type TabRoutes = {
  Home: undefined;
  Calendar: { date: IsoDate } | undefined;
  Runway: undefined;
  /** `streamId` presets the filter of Entries. */
  Activity: { segment: 'entries' | 'streams' | 'bills'; streamId?: string } | undefined;
};

export interface EntryFormParams {
  /** Edits this entry. The other parameters preset a new one. */
  entryId?: string;
  type?: EntryType;
  date?: IsoDate;
  streamId?: string;
  expectedPaymentId?: string;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EntryForm: EntryFormParams;

  StreamDetail: { streamId: string };
  StreamForm: { streamId?: string };
  ExpectedPaymentForm: { expectedPaymentId?: string; streamId?: string; date?: IsoDate };
  BillForm: { billId?: string };
  BillPayment: { billId: string; month: IsoMonth };

  Reserve: { kind: ReserveKind };
  ReleaseForm: { kind: ReserveKind; releaseId?: string };
  TransferForm: { kind: ReserveKind };
  BalanceCheck: undefined;

  Categories: undefined;
  CategoryForm: { categoryId?: string };
  TaxSummary: undefined;

  Settings: undefined;
  CurrencySettings: undefined;
  OpeningBalance: undefined;
  TaxSettings: undefined;
  SmartTax: undefined;
  EmergencySettings: undefined;
  SyncDetails: undefined;
  DeleteAccount: undefined;

  Paywall: { reason: PaywallReason };
  Legal: { document: 'terms' | 'privacy' };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
