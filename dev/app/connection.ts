import type { ReplyOf } from '@ayah-grove/core/contract';
import type { Api } from '../../mobile/src/api/api';
import { createHttpApi } from '../../mobile/src/api/httpApi';
import type { DemoPerson } from '../accounts/family';

/** The app's API, with what only the panel may ask of the backend behind it. */
export interface Connection {
  api: Api;
  codeFor(email: string): Promise<string>;
  signInDemo(person: DemoPerson): Promise<ReplyOf<'signIn'>>;
}

export function connectToServer(serverUrl: string): Connection {
  async function post<Reply>(path: string, body: object): Promise<Reply> {
    const response = await fetch(`${serverUrl}/dev/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The server answered ${response.status}.`);
    return (await response.json()) as Reply;
  }

  return {
    api: createHttpApi(serverUrl),
    codeFor: async email => (await post<{ code: string }>('code', { email })).code,
    signInDemo: ({ displayName }) => post('session', { displayName }),
  };
}
