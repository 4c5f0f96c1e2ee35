import { useEffect } from 'react';
import { cancelNotifications } from '../../store/device/updateNotifications';
import { useServices } from '../app/useServices';

/** Cancels every reminder when the session ends for any reason, and at a launch without a session. */
export function useReminderCancellation(isSignedOut: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (isSignedOut) void cancelNotifications(services);
  }, [services, isSignedOut]);
}
