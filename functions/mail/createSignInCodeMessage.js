import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@baulkline/domain';

const STRINGS = {
  en: {
    subject: 'Your Baulkline sign-in code',
    instruction: 'Enter this code in the Baulkline app:',
    validity: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it: we will never ask you for it.`,
    disclaimer: 'Didn’t ask for a code? You can safely ignore this message.',
  },
  pl: {
    subject: 'Twój kod logowania do Baulkline',
    instruction: 'Wpisz ten kod w aplikacji Baulkline:',
    validity: `Kod jest jednorazowy i ważny przez ${SIGN_IN_CODE_LIFETIME_MINUTES} minut. Nie udostępniaj go: nigdy o niego nie poprosimy.`,
    disclaimer: 'Prośba o kod nie pochodzi od Ciebie? Po prostu zignoruj tę wiadomość.',
  },
};

// Mail clients drop style sheets and block remote images, so this uses inline styles and text.
function renderHtml(code, language) {
  const { subject, instruction, validity, disclaimer } = STRINGS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${subject}</title>
</head>
<body style="margin:0;background:#0A0F1E">
  <table role="presentation" width="100%" cellpadding="20" cellspacing="0" bgcolor="#0A0F1E">
    <tr><td align="center">
      <div style="max-width:420px;padding:16px 0;font:16px/24px Helvetica,Arial,sans-serif;color:#F4F7FB">
        <p style="font:bold 28px/36px Georgia,serif;letter-spacing:2px">BAULK<span style="color:#00D4FF">LINE</span></p>
        <p>${instruction}</p>
        <p style="padding:20px 8px;border-radius:16px;background:#18253F;font-size:32px;line-height:40px;font-weight:bold;letter-spacing:6px;color:#00D4FF">${code}</p>
        <p>${validity}</p>
        <p style="font-size:13px;line-height:18px;color:#A3AFC4">${disclaimer}</p>
      </div>
    </td></tr>
  </table>
</body>
</html>`;
}

/** Returns `{ subject, text, html }`. The subject omits the code, since a lock screen shows it. */
export function createSignInCodeMessage(code, language) {
  const { subject, instruction, validity, disclaimer } = STRINGS[language];
  return {
    subject,
    text: [instruction, code, validity, disclaimer].join('\n\n'),
    html: renderHtml(code, language),
  };
}
