import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { TOAST_DURATION_MS, ToastContext } from '../../hooks/overlays/useShowToast';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            tw`absolute inset-x-4 items-center`,
            { top: insets.top + 4, pointerEvents: 'none' },
          ]}
        >
          <View
            role="status"
            style={tw`min-h-14 w-full max-w-xl flex-row items-center gap-2.5 rounded-card bg-foreground px-4 py-2.5`}
          >
            <Icon name="checkmark-circle" color="screenBackground" />
            <AppText variant="label" color="screenBackground" style={tw`shrink`}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
