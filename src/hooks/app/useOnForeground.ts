import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
