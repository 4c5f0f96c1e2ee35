import { app } from './app';
import { breakdown } from './breakdown';
import { common } from './common';
import { entry } from './entry';
import { home } from './home';
import { moneyFields } from './moneyFields';
import { onboarding } from './onboarding';
import { platform } from './platform';
import { signIn } from './signIn';
import { validation } from './validation';

export const en = {
  app,
  breakdown,
  common,
  entry,
  home,
  moneyFields,
  onboarding,
  platform,
  signIn,
  validation,
};
