import Mustache from "mustache";

const STYLES = `
*{box-sizing:border-box;margin:0}
body{max-width:480px;margin:auto;padding:24px 16px 40px;color:#fff;text-align:center;overflow-wrap:anywhere;font:15px/1.4 system-ui,sans-serif}
html{min-height:100%;background:linear-gradient(#0D1F3C,#0A0F1E 320px) no-repeat #0A0F1E}
header{margin-bottom:28px;font:700 24px Georgia,serif;font-variant:small-caps;letter-spacing:2px}
header span{color:#00D4FF;text-shadow:0 0 10px #00D4FF99}
main,nav{display:grid;gap:12px}
nav{margin-top:28px}
h1{font-size:22px}
p,small,th{color:#9AA3B2}
.kicker,th{font-size:11px;font-weight:600;letter-spacing:1px;text-transform:uppercase}
.kicker,td b{color:#00D4FF}
.card{padding:4px 12px;border:1px solid #00D4FF26;border-top:2px solid #00D4FF59;border-radius:16px;background:#0D1526}
.match{display:grid;grid-template-columns:1fr auto 1fr;gap:0 12px;align-items:center;padding:10px 0;font-size:14px;font-weight:600}
.match+.match,td{border-top:1px solid #ffffff14}
.match b{font-size:20px}
.match small{grid-column:1/4;font-size:12px}
h1.match{gap:8px 12px;padding:24px 0;font-size:15px}
h1.match b{font-size:40px}
.live{color:#FF6B6B}
table{width:100%;border-collapse:collapse;font-size:14px;font-variant-numeric:tabular-nums}
td,th{padding:9px 4px;white-space:nowrap}
.team{width:100%;text-align:left;white-space:normal}
a{padding:15px;border:1px solid #00D4FF59;border-radius:12px;background:#00D4FF14;color:#00D4FF;font-weight:700;text-decoration:none}
a.store{border:0;background:linear-gradient(135deg,#00BFFF,#0075FF);color:#0A0F1E}`;

// Mustache escapes whatever stands in two braces.
const TEMPLATE = `<!doctype html>
<html lang="it">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="theme-color" content="#0D1F3C">
{{#reloads}}<meta http-equiv="refresh" content="60">{{/reloads}}
<title>{{title}} · Tribunetta</title>
<meta property="og:site_name" content="Tribunetta">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{description}}">
<style>${STYLES}</style>
</head>
<body>
<header>Tribun<span>etta</span></header>
<main>
{{#kicker}}<p class="kicker">{{kicker}}</p>{{/kicker}}
{{#scoreboard}}<div class="card"><h1 class="match">{{>line}}</h1></div>{{/scoreboard}}
{{^scoreboard}}<h1>{{title}}</h1>{{/scoreboard}}
{{#summary}}<p>{{summary}}</p>{{/summary}}
{{#lines.length}}
<div class="card">{{#lines}}<div class="match">{{>line}}</div>{{/lines}}</div>
{{/lines.length}}
{{#rows.length}}
<div class="card"><table>
<tr><th><th class="team">Squadra<th>Pt<th>G<th>Reti</tr>
{{#rows}}<tr><td>{{position}}<td class="team">{{team}}<td><b>{{points}}</b><td>{{played}}<td>{{goals}}</tr>{{/rows}}
</table></div>
{{/rows.length}}
{{#notes}}<p>{{.}}</p>{{/notes}}
</main>
<nav>
<p>Dirette, marcatori e avvisi sono nell'app.</p>
{{#appStoreUrl}}<a class="store" href="{{appStoreUrl}}">Scarica da App Store</a>{{/appStoreUrl}}
<a class="store" href="{{playStoreUrl}}">Scarica da Google Play</a>
<a href="tribunetta://{{path}}">Ho già l'app: aprila</a>
</nav>
</body>
</html>`;

const LINE = `<span>{{home}}</span><b>{{figure}}</b><span>{{away}}</span>
<small{{#isLive}} class="live"{{/isLive}}>{{status}}</small>`;

/** The page for what `readContent` gave. It loads nothing else, and runs no script. */
export function renderPage(content, { appStoreUrl, playStoreUrl }, path) {
  const description = content.kicker || content.summary;
  const view = { description, ...content, appStoreUrl, playStoreUrl, path };
  return Mustache.render(TEMPLATE, view, { line: LINE });
}
