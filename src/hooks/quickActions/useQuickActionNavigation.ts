import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { EntryFormParams } from '../../navigation/routes';
import { useServices } from '../app/useServices';
import { dismissOverlays } from '../overlays/useOverlayQueue';

/** Opens the entry form for a quick action. It is pushed, so an open form keeps its input. */
export function useQuickActionNavigation(): void {
  const navigation = useNavigation();
  const { quickActions } = useServices();
  useEffect(
    () =>
      quickActions.onAction(type => {
        dismissOverlays();
        navigation.dispatch(StackActions.push('EntryForm', { type } satisfies EntryFormParams));
      }),
    [quickActions, navigation],
  );
}
