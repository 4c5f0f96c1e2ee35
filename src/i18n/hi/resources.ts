import type { en } from '../en/resources';
import { activity } from './activity';
import { app } from './app';
import { bills } from './bills';
import { breakdown } from './breakdown';
import { calendar } from './calendar';
import { categories } from './categories';
import { common } from './common';
import { csvExport } from './csvExport';
import { entry } from './entry';
import { expectedPayments } from './expectedPayments';
import { home } from './home';
import { icons } from './icons';
import { legal } from './legal';
import { moneyFields } from './moneyFields';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { platform } from './platform';
import { quickActions } from './quickActions';
import { reminders } from './reminders';
import { reserves } from './reserves';
import { settings } from './settings';
import { runway } from './runway';
import { signIn } from './signIn';
import { streams } from './streams';
import { sync } from './sync';
import { taxSummary } from './taxSummary';
import { validation } from './validation';

export const hi: typeof en = {
  activity,
  app,
  bills,
  breakdown,
  calendar,
  categories,
  common,
  csvExport,
  entry,
  expectedPayments,
  home,
  icons,
  legal,
  moneyFields,
  onboarding,
  paywall,
  platform,
  quickActions,
  reminders,
  reserves,
  settings,
  runway,
  signIn,
  streams,
  sync,
  taxSummary,
  validation,
};
