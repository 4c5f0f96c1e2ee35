import { useTranslation } from 'react-i18next';
import {
  shouldAskAlreadyInBalance,
  type BalanceAnswer,
} from '../../modules/actions/balanceCheckpoint';
import type { IsoDate } from '../../modules/dates/types';
import type { Entry, Release } from '../../modules/records/types';
import { useAccount } from '../account/useAccount';
import { useToday } from '../app/useToday';
import { useDialogs } from '../overlays/useDialogs';

/** Resolves to null when the user dismisses the question, and to an empty answer when none is needed. */
type AskAlreadyInBalance = (
  date: IsoDate,
  stored?: Entry | Release,
) => Promise<BalanceAnswer | null>;

export function useAskAlreadyInBalance(): AskAlreadyInBalance {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const { showDialog } = useDialogs();

  return async (date, stored) => {
    if (!shouldAskAlreadyInBalance(store.getLedger(), date, today, stored)) return {};
    return showDialog({
      title: t('entry.alreadyInBalance.title'),
      message: t('entry.alreadyInBalance.message'),
      choices: [
        {
          value: { isAlreadyInBalance: true },
          label: t('entry.alreadyInBalance.yes'),
          variant: 'primary',
        },
        {
          value: { isAlreadyInBalance: false },
          label: t('entry.alreadyInBalance.no'),
          variant: 'secondary',
        },
      ],
    });
  };
}
