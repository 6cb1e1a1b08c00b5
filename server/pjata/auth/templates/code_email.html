<!doctype html>
{# Mail clients support only tables and inline styles reliably. -#}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ heading }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f7f6">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 440px; font-family: 'Noto Sans', Helvetica, Arial, sans-serif; color: #171b1a"
    >
      <tr>
        <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #17454a">
          <span style="font-size: 24px; font-weight: 800; color: #ffffff">Pjata</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">{{ heading }}</h1>
          <p style="margin: 0; font-size: 15px; line-height: 22px">{{ instruction }}</p>
          <p style="margin: 24px 0; padding: 20px 0; border-radius: 12px; background: #ecf7f3; text-align: center">
            <strong style="font-size: 34px; letter-spacing: 8px; color: #17454a">{{ code }}</strong>
          </p>
          <p style="margin: 0; font-size: 13px; line-height: 18px; color: #5f6b68">{{ footer }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
