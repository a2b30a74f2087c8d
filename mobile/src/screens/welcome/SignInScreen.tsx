import { SIGN_IN_CODE } from '@ayah-grove/core/community';
import { SIGN_IN_CODE_LENGTH } from '@ayah-grove/core/input';
import { MINUTE } from '@ayah-grove/core/progress';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Header, Notice, Screen, TextButton } from '../../components';
import type { StackProps } from '../../navigation/types';
import { Prompt } from './Prompt';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation }: StackProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { sentTo, resent, busy, error, sendCode, signIn, clearError, changeAddress } = useSignIn();
  const [address, setAddress] = useState('');
  const [code, setCode] = useState('');
  // From the code, every way back leads to the address.
  usePreventRemove(sentTo !== undefined, () => {
    changeAddress();
    setCode('');
  });

  const header = <Header onBack={navigation.goBack} />;
  const typing = (set: (text: string) => void) => (text: string) => {
    set(text);
    clearError();
  };

  if (sentTo === undefined) {
    const send = (): void => sendCode(address);
    return (
      <Screen
        header={header}
        footer={<Button label={t('welcome.address.send')} busy={busy === 'send'} onPress={send} />}
      >
        <Prompt
          eyebrow={t('welcome.signIn')}
          title={t('welcome.address.title')}
          body={t('welcome.address.body')}
        />
        <Field
          key="address"
          label={t('welcome.address.label')}
          placeholder={t('welcome.address.placeholder')}
          value={address}
          onChangeText={typing(setAddress)}
          onSubmitEditing={send}
          error={error}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          autoFocus
        />
      </Screen>
    );
  }

  const submit = (): void => signIn(code);
  return (
    <Screen
      header={header}
      footer={<Button label={t('common.continue')} busy={busy === 'signIn'} onPress={submit} />}
    >
      <Prompt
        eyebrow={t('welcome.signIn')}
        title={t('welcome.code.title')}
        body={t('welcome.code.body', { email: sentTo, minutes: SIGN_IN_CODE.lifetime / MINUTE })}
      />
      <Field
        key="code"
        kind="code"
        label={t('welcome.code.label')}
        hint={t('welcome.code.hint', { digits: SIGN_IN_CODE_LENGTH })}
        value={code}
        onChangeText={typing(setCode)}
        onSubmitEditing={submit}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {resent && !error && !busy && <Notice kind="success" text={t('welcome.code.resent')} />}
      <TextButton
        icon="refresh"
        label={t('welcome.code.resend')}
        busy={busy === 'send'}
        onPress={() => sendCode(sentTo)}
      />
    </Screen>
  );
}
