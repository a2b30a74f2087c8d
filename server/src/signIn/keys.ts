import { createHmac } from 'node:crypto';

/** Keyed hashes, so that a copy of the database gives away no code and no visitor's address. */
export interface Keys {
  code(email: string, code: string): string;
  address(email: string): string;
  network(network: string): string;
  invites(userId: string): string;
}

export function keysOf(secret: string): Keys {
  const hashed =
    (purpose: keyof Keys) =>
    (...parts: string[]) =>
      createHmac('sha256', secret)
        .update([purpose, ...parts].join('\n'))
        .digest('base64url');
  return {
    code: hashed('code'),
    address: hashed('address'),
    network: hashed('network'),
    invites: hashed('invites'),
  };
}
