<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fake Google sign-in</title>
  <style>
    form {
      display: grid;
      gap: 16px;
      max-width: 360px;
      margin: 32px auto;
      padding: 0 16px;
      font: 16px system-ui;
    }
    [type='email'],
    button {
      padding: 12px;
      font: inherit;
    }
  </style>
  <form method="post">
    <h1>Fake Google sign-in</h1>
    <label for="email">Gmail address</label>
    <input id="email" name="email" type="email" value="claire.dev@gmail.com" required />
    <label><input name="isVerified" type="checkbox" checked /> Google verified this address</label>
    <button>Continue</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>
</html>
