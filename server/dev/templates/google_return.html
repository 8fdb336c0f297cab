<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Return to Quitus</title>
  <a href="{{ url }}">Return to Quitus</a>
  <script>
    const { href } = document.querySelector('a');
    if (window.opener) {
      window.opener.postMessage(href, '*');
    } else {
      location.replace(href);
    }
  </script>
</html>
