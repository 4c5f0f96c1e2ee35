import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/domain/AppMark';
import { TextField } from '../../components/forms/TextField';
import { FooterLinks } from '../../components/layout/FooterLinks';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { useIsCompact } from '../../components/primitives/useIsCompact';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';
import type { SignIn } from '../../hooks/signIn/useSignIn';
import { useTheme } from '../../theme/theme';
import { LEGAL_DOCUMENT_IDS, type LegalDocumentId } from '../legal/legalDocuments';
import { IncomeIllustration } from './IncomeIllustration';

interface EmailStepProps {
  signIn: SignIn;
  emailText: string;
  onChangeEmailText: (text: string) => void;
  onOpenDocument: (document: LegalDocumentId) => void;
}

export function EmailStep({
  signIn,
  emailText,
  onChangeEmailText,
  onOpenDocument,
}: EmailStepProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompact();
  const { errorReason } = signIn;
  const legalLinks = LEGAL_DOCUMENT_IDS.map(document => ({
    label: t(`paywall.${document}`),
    onPress: () => onOpenDocument(document),
  }));

  const footer = (
    <View style={tw`gap-3`}>
      <TextField
        label={t('signIn.email')}
        icon="mail-outline"
        placeholder={t('signIn.emailPlaceholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        value={emailText}
        error={errorReason ? t(`signIn.errors.${errorReason}`) : undefined}
        onChangeText={text => {
          signIn.clearError();
          onChangeEmailText(text);
        }}
        onSubmitEditing={() => signIn.requestCode(emailText)}
      />
      <Button
        label={errorReason === 'timeout' ? t('common.tryAgain') : t('signIn.requestCode')}
        isLoading={signIn.pendingRequest !== null}
        onPress={() => signIn.requestCode(emailText)}
      />
      <FooterLinks caption={t('signIn.sameStep')} links={isKeyboardVisible ? [] : legalLinks} />
    </View>
  );

  return (
    <ScrollScreen footer={footer}>
      <View style={tw`mt-3 flex-row items-center gap-3`}>
        <AppMark size={40} />
        <AppText variant="figure">{t('common.appName')}</AppText>
      </View>
      <View style={tw`grow justify-center gap-3`}>
        {!isKeyboardVisible && <IncomeIllustration />}
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          maxFontSizeMultiplier={1.4}
        >
          {t('signIn.headline')}
        </AppText>
        <AppText color="foregroundSecondary">{t('signIn.intro')}</AppText>
      </View>
    </ScrollScreen>
  );
}
