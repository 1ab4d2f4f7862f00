export type Config = {
  databaseUrl: string;
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
};
