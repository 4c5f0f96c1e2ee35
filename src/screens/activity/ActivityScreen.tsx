import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconButton } from '../../components/primitives/IconButton';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { useTrailingValue } from '../../hooks/app/useTrailingValue';
import { useAddStream } from '../../hooks/streams/useAddStream';
import type { TabRoutes } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { BillsSegment } from '../bills/BillsSegment';
import { EntriesSegment } from '../entries/EntriesSegment';
import { StreamsSegment } from '../streams/StreamsSegment';

const SEGMENTS = ['entries', 'streams', 'bills'] as const;

export function ActivityScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Activity'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addStream = useAddStream();
  const { segment = 'entries', streamId } = route.params ?? {};
  const addRecord = {
    entries: () => navigation.navigate('EntryForm', {}),
    streams: addStream,
    bills: () => navigation.navigate('BillForm', {}),
  }[segment];
  const content = useMemo(
    () =>
      ({
        entries: <EntriesSegment key={streamId} streamId={streamId} />,
        streams: <StreamsSegment />,
        bills: <BillsSegment />,
      })[segment],
    [segment, streamId],
  );
  // The control responds first, and the previous segment stays until the next has rendered.
  const shownContent = useTrailingValue<ReactElement | null>(content, null);

  return (
    <Screen>
      <ScreenHeader
        title={t('app.tabs.Activity')}
        trailing={
          <IconButton icon="add" label={t(`activity.add.${segment}`)} onPress={addRecord} />
        }
      />
      <View style={tw`px-5 pb-3`}>
        <SegmentedControl
          label={t('activity.segmentsLabel')}
          segments={SEGMENTS.map(value => ({ value, label: t(`activity.segments.${value}`) }))}
          value={segment}
          onChange={value => tabNavigation.setParams({ segment: value, streamId: undefined })}
        />
      </View>
      {shownContent}
    </Screen>
  );
}
