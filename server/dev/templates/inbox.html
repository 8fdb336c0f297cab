<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Captured emails · Quitus</title>
    <link rel="icon" href="data:," />
    {% if not emails %}<meta http-equiv="refresh" content="3" />{% endif %}
    <style>
      * { box-sizing: border-box; }
      body { margin: 0; background: #f6f6f8; color: #111827; font: 15px/1.45 system-ui, sans-serif; }
      a { color: inherit; text-decoration: none; }
      header { display: flex; align-items: center; justify-content: space-between; padding: 14px 24px; background: #d6421a; color: #fff; }
      header a { padding: 10px 16px; border-radius: 10px; background: #00000026; font-weight: 600; }
      h1, h2 { margin: 0; font-size: 19px; }
      main { display: grid; grid-template-columns: 340px minmax(0, 1fr); gap: 16px; align-items: start; max-width: 1200px; margin: auto; padding: 16px; }
      nav, article, section { overflow: hidden; border: 1px solid #e5e7eb; border-radius: 14px; background: #fff; }
      nav { max-height: calc(100vh - 104px); overflow-y: auto; }
      nav a { display: block; padding: 12px 16px; border-bottom: 1px solid #e5e7eb; }
      nav a:last-child { border-bottom: 0; }
      nav a:hover, nav a[aria-current] { background: #fff3ec; }
      nav strong, nav small { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
      small, dt, section p { color: #5f6673; }
      article > div { padding: 18px 20px; border-bottom: 1px solid #e5e7eb; }
      dl { display: grid; grid-template-columns: auto 1fr; gap: 2px 16px; margin: 10px 0 0; font-size: 14px; }
      dd { margin: 0; overflow-wrap: anywhere; }
      .attachment { display: inline-block; margin-top: 12px; padding: 10px 14px; border-radius: 10px; background: #fff3ec; font-weight: 600; overflow-wrap: anywhere; }
      iframe { display: block; width: 100%; height: 640px; border: 0; }
      section { grid-column: 1 / -1; padding: 56px 24px; text-align: center; }
      @media (max-width: 760px) {
        main { grid-template-columns: minmax(0, 1fr); }
        nav { max-height: 30vh; }
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Captured emails ({{ emails | length }})</h1>
      <a href="{{ url_for('.show_inbox') }}">Refresh</a>
    </header>
    <main>
      {% if emails %}
      <nav aria-label="Emails, newest first">
        {% for email in emails | reverse %}
        <a href="?email={{ email.index }}" {% if email == selected %}aria-current="true"{% endif %}>
          <strong>{{ email.subject }}</strong>
          <small>{{ email.to | join(", ") }}</small>
          <small>{{ email.date }}</small>
        </a>
        {% endfor %}
      </nav>
      {% else %}
      <section>
        <h2>No emails yet</h2>
        <p>Ask for a sign-in code or send a receipt in the app. Nothing leaves this computer.</p>
      </section>
      {% endif %}
      {% if selected %}
      <article>
        <div>
          <h2>{{ selected.subject }}</h2>
          <dl>
            <dt>From</dt><dd>{{ selected["from"] }}</dd>
            <dt>To</dt><dd>{{ selected.to | join(", ") }}</dd>
            {% if selected.cc %}<dt>Cc</dt><dd>{{ selected.cc | join(", ") }}</dd>{% endif %}
            <dt>Reached</dt><dd>{{ selected.recipients | join(", ") }}</dd>
          </dl>
          {% for attachment in selected.attachments %}
          <a class="attachment" href="{{ attachment.url }}" target="_blank">{{ attachment.filename }}</a>
          {% endfor %}
        </div>
        <iframe title="Message" sandbox srcdoc="{{ selected.html }}"></iframe>
      </article>
      {% endif %}
    </main>
  </body>
</html>
