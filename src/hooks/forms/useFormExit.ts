import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../overlays/useDialogs';

/**
 * Asks before the screen is left with unsaved input. Returns the function that closes the screen
 * without asking, after a save or a deletion; repeated calls close it once.
 */
export function useFormExit(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isClosingRef.current ||
      (await confirmAction({
        title: t('common.discardDialog.title'),
        message: t('common.discardDialog.message'),
        confirmLabel: t('common.discardDialog.confirm'),
        cancelLabel: t('common.discardDialog.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
