export { closeDatabase, migrateDatabase, openDatabase, type Database } from './database/database';
export type { Purchase, ReceiptVerifier } from './premium/verifier';
export { buildServer, type ServerOptions } from './server';
export type { Services } from './services';
export { smtpMailer, type Mail, type Mailer } from './signIn/mailer';
