import { useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../components/forms/Field';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useBackButton } from '../../hooks/app/useBackButton';
import { useCountdown } from '../../hooks/signIn/useCountdown';
import type { SentCode, SignIn } from '../../hooks/signIn/useSignIn';
import { extractCodeDigits } from '../../modules/auth/extractCodeDigits';
import { CODE_LENGTH } from '../../modules/auth/signInCode';
import { useTheme } from '../../theme/theme';
import { CodeInput } from './CodeInput';

export function CodeStep({
  signIn,
  sentCode,
}: {
  signIn: SignIn;
  sentCode: SentCode;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { email, resendAt } = sentCode;
  const { errorReason, pendingRequest } = signIn;
  const remainingSeconds = useCountdown(resendAt);
  const isResending = pendingRequest === 'requestCode';
  const isCodeUnusable =
    isResending || errorReason === 'expiredCode' || errorReason === 'tooManyAttempts';
  useBackButton(signIn.returnToEmail);
  // The code field takes the focus, so a screen reader would skip the heading.
  useAnnouncement(t('signIn.codeTitle'));

  function changeCode(text: string): void {
    const digits = extractCodeDigits(text);
    if (digits === code) return;
    setCode(digits);
    signIn.clearError();
    if (digits.length === CODE_LENGTH) void signIn.verifyCode(email, digits);
  }

  const backButton = (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={signIn.returnToEmail} />
  );
  const resendButton = (
    <Button
      variant={isCodeUnusable ? 'primary' : 'text'}
      label={t('signIn.resend')}
      isLoading={isResending}
      onPress={() => signIn.requestCode(email)}
    />
  );
  const countdown = (
    <View style={tw`min-h-11 justify-center`}>
      <AppText color="foregroundMuted" style={tw`text-center`}>
        {t('signIn.resendIn', { seconds: remainingSeconds })}
      </AppText>
    </View>
  );
  const footer = isCodeUnusable ? (
    resendButton
  ) : (
    <>
      <Button
        label={errorReason === 'timeout' ? t('common.tryAgain') : t('signIn.submit')}
        isLoading={pendingRequest === 'verifyCode'}
        onPress={() => signIn.verifyCode(email, code)}
      />
      {remainingSeconds === 0 ? resendButton : countdown}
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('signIn.codeTitle')} leading={backButton} />}
      footer={footer}
    >
      <AppText color="foregroundSecondary" style={tw`mb-2`}>
        <Trans
          i18nKey="signIn.codeSent"
          components={{ email: <AppText variant="row">{email}</AppText> }}
        />
      </AppText>
      <Field
        label={t('signIn.code')}
        hint={t('signIn.spamHint')}
        error={errorReason ? t(`signIn.errors.${errorReason}`) : undefined}
      >
        <CodeInput
          label={t('signIn.code')}
          code={code}
          hasError={errorReason !== null}
          onChangeText={changeCode}
        />
      </Field>
    </ScrollScreen>
  );
}
