export type { Account } from '../../dev/accounts/account';
export { addHistory } from '../../dev/accounts/history';
export { expect, test } from './fixtures';
export { panelOf, setStore } from './panel';
export { onboard, signIn } from './signIn';
export type { World } from './world';
