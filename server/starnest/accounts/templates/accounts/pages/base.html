<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %}</title>
  <style nonce="{{ nonce }}">
    body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #EDEDF5; text-align: center;
      background: radial-gradient(ellipse 420px 260px at 50% 0, #3B1D6E, transparent) no-repeat #09091A;
      font: 1rem/1.5 Outfit, system-ui, sans-serif; }
    main { box-sizing: border-box; width: 100%; max-width: 26rem; padding: 2.5rem 1.25rem; }
    h1 { margin: 1rem 0 0.5rem; font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.02em; }
    p { margin: 0 0 1.5rem; color: #9FA6C6; }
    a { color: #C9A8F0; }
    a:focus-visible { outline: 2px solid #EDEDF5; outline-offset: 3px; }
    #open-app { display: block; margin-bottom: 1.5rem; padding: 0.9rem; border-radius: 2rem; color: #FFFFFF;
      background: linear-gradient(90deg, #602FBE, #8947CA); font-size: 1.0625rem; font-weight: 600; text-decoration: none; }
    #open-app:active { opacity: 0.8; }
    aside { padding: 1.25rem; border: 1px solid #FFFFFF14; border-radius: 1.25rem; background: #FFFFFF0D; }
    aside h2 { margin: 0 0 0.25rem; font-size: 1rem; }
    aside p { margin: 0; font-size: 0.9375rem; }
    aside a { display: inline-block; padding: 0.75rem 0.75rem 0; font-weight: 600; }
    code { display: block; margin-top: 0.75rem; color: #EDEDF5; font-size: 1.5rem; font-weight: 700; letter-spacing: 0.12em; user-select: all; }
  </style>
</head>
<body>
  <main>
    <svg width="76" height="76" viewBox="0 0 76 76" role="img" aria-label="Starnest">
      <linearGradient id="brand" x2="1" y2="1">
        <stop stop-color="#7B2FBE"/><stop offset=".55" stop-color="#3981B9"/><stop offset="1" stop-color="#44C8CA"/>
      </linearGradient>
      <rect width="76" height="76" rx="20" fill="url(#brand)"/>
      <path d="m38 16 4.6 9.4 10.4 1.5-7.5 7.3 1.8 10.3L38 39.6l-9.3 4.9 1.8-10.3-7.5-7.3 10.4-1.5z" fill="#FFD54F" stroke="#FFD54F" stroke-width="2" stroke-linejoin="round"/>
      <path d="M18 45c7 18 33 18 40 0M25 47c7 7 19 7 26 0" fill="none" stroke="#FFFFFF" stroke-width="3" stroke-linecap="round"/>
    </svg>
    <section id="complete-link" hidden>
      <h1>{% block heading %}{% endblock %}</h1>
      <p>{% block introduction %}{% endblock %}</p>
      <a id="open-app" href="{{ app_url }}" data-parameter="{{ parameter }}">Open Starnest</a>
      <aside>
        {% block help %}{% endblock %}
        {% if app_store_url %}<a href="{{ app_store_url }}">App Store</a>{% endif %}
        {% if play_store_url %}<a href="{{ play_store_url }}">Google Play</a>{% endif %}
      </aside>
    </section>
    <section id="incomplete-link" hidden>
      <h1>This link is incomplete</h1>
      <p>Open it again from the message you were sent, or type the message’s code in the Starnest app.</p>
    </section>
    <noscript>
      <h1>Open the Starnest app</h1>
      <p>This page needs JavaScript. You can type the code from your message in the app instead.</p>
    </noscript>
  </main>
  <script nonce="{{ nonce }}">
    const secret = location.hash.slice(1);
    const isComplete = /^[\w-]+$/.test(secret);
    const link = document.getElementById('open-app');
    link.href += `?${new URLSearchParams({ [link.dataset.parameter]: secret })}`;
    document.querySelector('code')?.append(secret);
    document.getElementById(isComplete ? 'complete-link' : 'incomplete-link').hidden = false;
    addEventListener('hashchange', () => location.reload());
  </script>
</body>
</html>
