import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/primitives/Notice';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import type { PaywallStatus } from '../../hooks/paywall/usePaywall';

const NOTICE_STYLES: Record<PaywallStatus, Pick<ComponentProps<typeof Notice>, 'tone' | 'icon'>> = {
  entitled: { icon: 'checkmark-circle-outline' },
  pending: { icon: 'hourglass-outline' },
  cancelled: {},
  nothingToRestore: {},
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  verificationUnavailable: { tone: 'warning' },
  storeUnavailable: { tone: 'error' },
  purchaseFailed: { tone: 'error' },
  receiptRejected: { tone: 'error' },
  ownedByAnotherAccount: { tone: 'error' },
};

export function PaywallNotice({ status }: { status: PaywallStatus }): ReactElement {
  const { t } = useTranslation();
  const message = t(`paywall.notices.${status}`);
  const style = NOTICE_STYLES[status];
  // `Notice` announces only errors, and every status here answers a tap.
  useAnnouncement(style.tone === 'error' ? undefined : message);
  return <Notice message={message} {...style} />;
}
