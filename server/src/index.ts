export { closeDatabase, migrateDatabase, openDatabase, type Database } from './database/database';
export type { ReceiptVerifier } from './premium/verifier';
export { buildServer, type ServerOptions } from './server';
export type { Services } from './services';
export { smtpMailer } from './signIn/mailer';
