<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<meta name="color-scheme" content="light dark" />
<title>Sign in to Fillrun</title>
{# Some mail clients drop style elements, so the light colours are inline and these override them. #}
<style>
@media (prefers-color-scheme: dark) {
body { background: #0f172a !important; }
h1 { color: #f1f5f9 !important; }
.header { background: #312e81 !important; }
.card { border-color: #2c3b5c !important; background: #1e293b !important; color: #9faec3 !important; }
.code { background: #2d3266 !important; color: #f1f5f9 !important; }
}
</style>
</head>
<body style="margin: 0; padding: 24px 16px; background: #f8fafc">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 440px; font-family: Inter, Helvetica, Arial, sans-serif">
<tr><td class="header" style="padding: 20px 24px; border-radius: 20px 20px 0 0; background: #4f46e5; color: #ffffff; font-size: 24px; font-weight: 800">Fillrun</td></tr>
<tr><td class="card" style="padding: 24px; border: 1px solid #dfe7f5; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff; color: #5b6b82; font-size: 15px; line-height: 22px">
<h1 style="margin: 0 0 8px; color: #0f172a; font-size: 22px">Your sign-in link</h1>
<p style="margin: 0 0 20px">Tap the button on the phone that has Fillrun.</p>
<a href="{{ url }}" target="_blank" style="display: block; padding: 16px; border-radius: 16px; background: #4f46e5; color: #ffffff; font-size: 16px; font-weight: 700; text-align: center; text-decoration: none">Sign in to Fillrun</a>
<p style="margin: 24px 0 8px">On another device? Type this code in the app:</p>
<p class="code" style="margin: 0; padding: 16px 8px; border-radius: 12px; background: #eef0ff; color: #0f172a; font: 700 22px Menlo, Consolas, monospace; text-align: center">{{ code }}</p>
<p style="margin: 24px 0 0; font-size: 13px; line-height: 19px">The link and the code work once, for {{ lifetime_minutes }} minutes. If you did not ask to sign in, you can ignore this message.</p>
</td></tr>
</table>
</body>
</html>
