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
.desktop-only { display: none; }
/* A computer has no app to open, so the code comes first. */
@media (hover: hover) and (pointer: fine) {
.phone-only { display: none; }
.desktop-only { display: revert; }
a { order: 1; padding: 12px; background: none; color: var(--text-muted); font-weight: 500; text-decoration: underline; }
}
</style>
</head>
<body>
<header>
<svg width="80" height="120" viewBox="0 0 100 150" aria-hidden="true">
<rect width="100" height="150" rx="16" fill="#ffffff" />
<g fill="#312e81"><rect x="10" y="12" width="62" height="98" rx="8" /><rect x="10" y="120" width="62" height="18" rx="6" /><rect x="79" y="16" width="13" height="18" rx="3" /><circle cx="85.5" cy="46" r="3.5" /><circle cx="85.5" cy="58" r="3.5" /><circle cx="85.5" cy="70" r="3.5" /></g>
<g stroke-width="8" stroke-linejoin="round">
<path stroke="#f43f5e" d="M21 24h5v14h-5zM38 53h5v14h-5zM55 82h5v14h-5z" />
<path stroke="#f59e0b" d="M38 24h5v14h-5z" />
<path stroke="#10b981" d="M55 24h5v14h-5zM21 82h5v14h-5z" />
<path stroke="#818cf8" d="M21 53h5v14h-5z" />
<path stroke="#818cf8" opacity="0.25" fill="none" d="M55 53h5v14h-5zM38 82h5v14h-5z" />
</g>
</svg>
Fillrun
</header>
<main>
{% if app_url %}
<h1>Finish signing in</h1>
<p class="phone-only">Open the app on this phone and you are in.</p>
<a href="{{ app_url }}">Open Fillrun<span class="desktop-only"> on this device</span></a>
<p class="phone-only">On another device? Type this code in the app:</p>
<p class="desktop-only">Go back to the Fillrun app and enter this code:</p>
<code>{{ code }}</code>
{% else %}
<h1>This link is incomplete</h1>
<p>Type the code from the e-mail into Fillrun, or ask for a new link there.</p>
{% endif %}
</main>
</body>
</html>
