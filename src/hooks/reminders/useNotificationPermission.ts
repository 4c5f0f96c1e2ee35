import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useOnForeground } from '../app/useOnForeground';
import { useServices } from '../app/useServices';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined until the system has answered. */
  hasPermission: boolean | undefined;
  requestPermission(): Promise<boolean>;
}

/** This device's permission. It is read again on foreground, since system settings can change it. */
export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.hasPermission(),
  });
  useOnForeground(refetch);

  return {
    hasPermission,
    async requestPermission() {
      const isGranted = await notifier.requestPermission();
      queryClient.setQueryData(QUERY_KEY, isGranted);
      return isGranted;
    },
  };
}
