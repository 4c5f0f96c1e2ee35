import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconButton } from '../../components/primitives/IconButton';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useOnForeground } from '../../hooks/app/useOnForeground';
import { useServices } from '../../hooks/app/useServices';
import { useToday } from '../../hooks/app/useToday';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const [dayPeriod, setDayPeriod] = useState(() => getDayPeriod(clock.getNow()));
  useOnForeground(() => setDayPeriod(getDayPeriod(clock.getNow())));

  return (
    <ScreenHeader
      caption={formatDate(today, 'full')}
      title={t(`home.greeting.${dayPeriod}`)}
      trailing={
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}
