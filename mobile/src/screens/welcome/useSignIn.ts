import { parseEmail, parseSignInCode, type Parsed } from '@ayah-grove/core/input';
import { useState } from 'react';
import { useStores } from '../../hooks/useStores';
import { failureMessage, inputMessage } from '../../i18n';
import { failureOf } from '../../store/stores';

type Call = 'send' | 'signIn';

interface SignIn {
  /** Where the code went. Until it is set, the address is being asked for. */
  sentTo?: string;
  resent: boolean;
  busy?: Call;
  error?: string;
  sendCode(address: string): void;
  signIn(code: string): void;
  clearError(): void;
  changeAddress(): void;
}

export function useSignIn(): SignIn {
  const { account } = useStores();
  const [sent, setSent] = useState<{ to: string; again: boolean }>();
  const [busy, setBusy] = useState<Call>();
  const [error, setError] = useState<string>();

  async function attempt(call: Call, typed: Parsed<string>, run: (value: string) => Promise<void>) {
    if (busy) return;
    if (!typed.ok) return setError(inputMessage(typed.problem));
    setError(undefined);
    setBusy(call);
    await run(typed.value).catch((failure: unknown) =>
      setError(failureMessage(failureOf(failure))),
    );
    setBusy(undefined);
  }

  return {
    sentTo: sent?.to,
    resent: sent?.again ?? false,
    busy,
    error,
    sendCode: address =>
      attempt('send', parseEmail(address), async to => {
        await account.getState().requestCode(to);
        setSent({ to, again: sent !== undefined });
      }),
    signIn: code =>
      sent &&
      attempt('signIn', parseSignInCode(code), digits =>
        account.getState().signIn(sent.to, digits),
      ),
    clearError: () => setError(undefined),
    changeAddress() {
      setSent(undefined);
      setError(undefined);
    },
  };
}
