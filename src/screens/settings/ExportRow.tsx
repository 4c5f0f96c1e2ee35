import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/primitives/ListRow';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { useCsvExport } from '../../hooks/export/useCsvExport';
import { useTheme } from '../../theme/theme';

export function ExportRow(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { progress, exportCsv } = useCsvExport();
  return (
    <View>
      <ListRow
        icon="share-outline"
        title={t('csvExport.title')}
        subtitle={t(progress === null ? 'csvExport.subtitle' : 'csvExport.preparing')}
        hasChevron
        onPress={exportCsv}
      />
      {progress !== null && (
        <View style={tw`px-4 pb-3`}>
          <ProgressBar label={t('csvExport.preparing')} fraction={progress} />
        </View>
      )}
    </View>
  );
}
