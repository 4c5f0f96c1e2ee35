import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../hooks/app/useServices';
import { useQuickActionTitles } from '../hooks/quickActions/useQuickActionTitles';
import { useReminderCancellation } from '../hooks/reminders/useReminderCancellation';
import type { AuthUser } from '../platform/interfaces/auth';
import { LaunchScreen } from '../screens/account/LaunchScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { AccountLoader } from './AccountLoader';

export function SessionGate(): ReactElement {
  const { auth } = useServices();
  const [user, setUser] = useState<AuthUser | null>();
  useEffect(() => auth.observeUser(setUser), [auth]);
  useQuickActionTitles();
  useReminderCancellation(user === null);

  if (user === undefined) return <LaunchScreen />;
  return user ? <AccountLoader key={user.uid} user={user} /> : <SignInScreen />;
}
