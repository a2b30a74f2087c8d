import { getLinkingURL } from 'expo-linking';
import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';

/** An invite link that has opened the app, and waits until somebody is signed in to see it. */
export interface Invite {
  code: string;
  settle(): void;
}

const codeIn = (url: string | null): string | undefined => url?.match(/\/join\/([^/?#]+)/i)?.[1];

export function useInvite(): Invite | undefined {
  const [code, setCode] = useState(() => codeIn(getLinkingURL()));
  useEffect(() => {
    const links = Linking.addEventListener('url', ({ url }) =>
      setCode(waiting => codeIn(url) ?? waiting),
    );
    return () => links.remove();
  }, []);
  return useMemo(() => (code ? { code, settle: () => setCode(undefined) } : undefined), [code]);
}
