import { ACCOUNT_SEQUENCES } from './sequences/account';
import { ACTIVITY_SEQUENCES } from './sequences/activity';
import { HOME_SEQUENCES } from './sequences/home';
import { PLAN_SEQUENCES } from './sequences/plans';
import { SETTINGS_SEQUENCES } from './sequences/settings';
import { SYNC_SEQUENCES } from './sequences/sync';

/** Every screen, overlay and state, for the screenshots and the accessibility test. One run is one page. */
export const SCENE_RUNS = [
  ...ACCOUNT_SEQUENCES,
  ...HOME_SEQUENCES,
  ...ACTIVITY_SEQUENCES,
  ...SETTINGS_SEQUENCES,
  ...PLAN_SEQUENCES,
  ...SYNC_SEQUENCES,
].flatMap(({ name, accounts, scenes }) =>
  accounts.map(account => ({ title: `${name} (${account} account)`, account, scenes })),
);
