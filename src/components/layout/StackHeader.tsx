import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../primitives/IconButton';
import { ScreenHeader } from './ScreenHeader';

interface StackHeaderProps {
  title: ReactNode;
  /** `close` is for screens that slide up, such as forms. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

/** The header of a screen above the tabs, with the button that leaves it. */
export function StackHeader({ title, exit = 'back', trailing }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitButton = (
    <IconButton
      icon={exit === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${exit}`)}
      onPress={navigation.goBack}
    />
  );
  return <ScreenHeader title={title} leading={exitButton} trailing={trailing} />;
}
