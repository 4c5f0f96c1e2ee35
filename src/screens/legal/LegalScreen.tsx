import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { LegalDocument } from './LegalDocument';

export function LegalScreen({ route, navigation }: StackScreenProps<'Legal'>): ReactElement {
  return <LegalDocument document={route.params.document} onBack={navigation.goBack} />;
}
