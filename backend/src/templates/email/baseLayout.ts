import { escape } from 'es-toolkit';
import type { Email } from '../../gateways/mailer';

/** Every value is plain text. The layout escapes it for the HTML part. */
interface EmailContent {
  recipient: { name: string; email: string };
  subject: string;
  paragraphs: string[];
  code: string;
  footer: string;
}

function renderHtml({
  subject,
  paragraphs,
  code,
  footer,
}: Omit<EmailContent, 'recipient'>): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(subject)}</title>
  </head>
  <body style="margin:0;padding:24px;background:#ffffff;color:#14181f;font:16px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:480px;margin:0 auto">
      <p style="padding-bottom:12px;border-bottom:2px solid #14181f;font-size:18px;font-weight:700">Liftline</p>
      <h1 style="font-size:22px;line-height:1.3">${escape(subject)}</h1>
      ${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('')}
      <p style="padding:16px;background:#eef1f5;font:700 24px Menlo,Consolas,monospace;text-align:center">${escape(code)}</p>
      <p style="color:#515a68;font-size:14px">${escape(footer)}</p>
    </div>
  </body>
</html>`;
}

export function renderEmail(content: EmailContent): Email {
  const { recipient, subject, code, footer } = content;
  const paragraphs = [`Hello ${recipient.name},`, ...content.paragraphs];
  return {
    to: recipient.email,
    subject,
    text: [...paragraphs, code, footer].join('\n\n'),
    html: renderHtml({ subject, paragraphs, code, footer }),
  };
}
