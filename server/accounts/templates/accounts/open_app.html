<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<meta name="robots" content="noindex" />
<title>Sign in to Fillrun</title>
<style>
:root { color-scheme: light dark; --header: #4f46e5; --primary: #4f46e5; --surface: #ffffff; --tint: #eef0ff; --text: #0f172a; --text-muted: #5b6b82; }
@media (prefers-color-scheme: dark) { :root { --header: #312e81; --primary: #5b54f0; --surface: #1e293b; --tint: #2d3266; --text: #f1f5f9; --text-muted: #9faec3; } }
body { display: grid; grid-template-columns: minmax(0, 400px); place-content: center; gap: 28px; box-sizing: border-box; min-height: 100vh; margin: 0; padding: 16px; background: var(--header); font: 500 16px/1.45 Inter, system-ui, sans-serif; text-align: center; }
header { display: grid; justify-items: center; gap: 8px; color: #ffffff; font-size: 34px; font-weight: 800; letter-spacing: -0.02em; }
main { display: grid; gap: 16px; padding: 28px 20px; border-radius: 28px; background: var(--surface); color: var(--text); }
h1 { margin: 0; font-size: 24px; font-weight: 800; }
p { margin: 0; color: var(--text-muted); }
a { padding: 16px; border-radius: 16px; background: var(--primary); color: #ffffff; font-weight: 700; text-decoration: none; }
code { padding: 16px 8px; border-radius: 12px; background: var(--tint); font: 700 22px ui-monospace, monospace; user-select: all; }
</style>
</head>
<body>
<header>
<svg width="84" height="84" viewBox="0 0 96 96" aria-hidden="true"></svg>
Fillrun
</header>
<main>
{% if app_url %}
<h1>Finish signing in</h1>
<p>Open the app on this phone and you are in.</p>
<a href="{{ app_url }}">Open Fillrun</a>
<p>On another device? Type this code in the app:</p>
<code>{{ code }}</code>
{% else %}
<h1>This link is incomplete</h1>
<p>Type the code from the e-mail into Fillrun, or ask for a new link there.</p>
{% endif %}
</main>
</body>
</html>
