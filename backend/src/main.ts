import { readSettings } from './config/settings';
import { createSmtpMailer } from './gateways/mailer';
import { createSocketPushGateway } from './gateways/pushGateway';
import { runServerProcess } from './serverProcess';

await runServerProcess(() => {
  const settings = readSettings(process.env);
  return {
    settings,
    mailer: createSmtpMailer(settings),
    createPushGateway: createSocketPushGateway,
  };
});
