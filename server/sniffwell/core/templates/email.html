<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ email.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #faf3e6">
    <table role="presentation" align="center" style="width: 100%; max-width: 440px">
      <tr>
        <td style="padding: 32px; border-radius: 16px; background: #ffffff; color: #111827; font: 16px/24px -apple-system, 'Segoe UI', Roboto, sans-serif">
          <p style="margin: 0 0 24px; color: #825500; font-size: 22px; font-weight: 700">Sniffwell</p>
          <p style="margin: 0">{{ email.introduction }}</p>
          <p style="margin: 16px 0; padding: 20px; border-radius: 12px; background: #faf3e6; color: #825500; font-size: 28px; font-weight: 700; line-height: 36px; text-align: center">{{ email.highlight }}</p>
          <p style="margin: 0; color: #4b5563; font-size: 14px">{{ email.closing }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
