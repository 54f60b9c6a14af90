<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>Starnest</title>
  <style>
    body { max-width: 24rem; margin: 30vh auto 0; padding: 0 1.25rem; text-align: center;
      color: #EDEDF5; background: #09091A; font: 1rem/1.5 system-ui, sans-serif; }
    p { color: #9FA6C6; }
  </style>
</head>
<body>
  <h1>This sign-in has expired</h1>
  <p>Close this page and choose “Connect Google Calendar” in Starnest again.</p>
</body>
</html>
