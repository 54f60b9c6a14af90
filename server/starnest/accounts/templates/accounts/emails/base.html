{# Tables and inline styles, because mail clients drop style sheets and most layout properties. #}
<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:0;background-color:#09091A;">
  <div style="display:none;max-height:0;overflow:hidden;">{% block preheader %}{% endblock %}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#09091A" style="background-image:radial-gradient(ellipse 480px 260px at 50% 0,#3B1D6E,#09091A);">
    <tr>
      <td align="center" style="padding:40px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;font-family:Outfit,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#EDEDF5;text-align:center;overflow-wrap:break-word;">
          <tr>
            <td style="padding-bottom:24px;font-size:26px;font-weight:700;">
              <span aria-hidden="true" style="color:#FFD54F;">&#9733;</span> Starnest
            </td>
          </tr>
          <tr>
            <td bgcolor="#13132A" style="padding:32px 24px;border:1px solid #26263B;border-radius:20px;">
              <h1 style="margin:0 0 12px;font-size:26px;line-height:32px;">{% block heading %}{% endblock %}</h1>
              <p style="margin:0 0 24px;font-size:16px;line-height:24px;color:#9FA6C6;">{% block introduction %}{% endblock %}</p>
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                <tr>
                  <td align="center" bgcolor="#8947CA" style="border-radius:27px;background-image:linear-gradient(90deg,#602FBE,#8947CA);">
                    <a href="{{ url }}" style="display:block;padding:16px;font-size:17px;line-height:22px;font-weight:600;color:#FFFFFF;text-decoration:none;">{% block action %}{% endblock %}</a>
                  </td>
                </tr>
              </table>
              <p style="margin:28px 0 12px;font-size:15px;line-height:22px;color:#9FA6C6;">{% block code_hint %}{% endblock %}</p>
              <p style="margin:0;padding:16px 8px;border-radius:16px;background-color:#09091A;font-family:ui-monospace,Menlo,Consolas,monospace;font-size:28px;line-height:34px;font-weight:700;letter-spacing:4px;">{{ code }}</p>
            </td>
          </tr>
          <tr>
            <td style="padding:24px 16px 0;font-size:13px;line-height:20px;color:#9FA6C6;">{% block footer %}{% endblock %}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
