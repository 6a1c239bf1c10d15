import { formatMoney } from '@fyeka/domain/money';
import { buildShareUrl, getAppRoute } from '@fyeka/domain/shareLinks';
import { formatCode } from '@fyeka/domain/text';
import escapeHtml from 'escape-html';
import { LINK_TEXTS } from './linkTexts.js';

// The `scheme` of mobile/app.config.js.
const APP_SCHEME = 'fyeka';

const STYLES = `
body{margin:0;background:linear-gradient(135deg,#31268F,#5B4BD5) top/100% 160px no-repeat #F7F7FB;color:#111827;font:16px/1.4 system-ui,sans-serif}
header,main{box-sizing:border-box;width:calc(100% - 32px);max-width:420px;margin:0 auto}
header{display:flex;align-items:center;gap:8px;padding:16px 0;color:#fff}
header b{flex:1;font-size:22px}
header a{padding:12px 0;color:#fff}
main{display:grid;gap:12px;margin-bottom:24px;padding:24px 16px;border-radius:20px;background:#fff;text-align:center;overflow-wrap:anywhere}
h1,p{margin:0}
h1{font-size:22px;line-height:28px}
p{color:#5B6472}
img{margin:auto;border-radius:16px;background:#EEEDFE;object-fit:cover}
main a{padding:15px;border-radius:14px;background:#EEEDFE;color:#4C3FBF;font-weight:700;text-decoration:none}
main a:first-of-type{background:#4C3FBF;color:#fff}
a:active{opacity:.65}
.price{color:#C2410C;font-size:28px;font-weight:800}
.code{display:block;color:#111827;font-size:22px;letter-spacing:1.5px;user-select:all}`;

const LOGO = `<svg width="32" height="32" viewBox="0 0 100 100" aria-hidden="true">
<path fill="#fff" fill-rule="evenodd" d="M27 17H62L43 75H27Q23 75 20.5 72L3 50Q0 46 3 42L20.5 20Q23 17 27 17ZM25 40a6 6 0 1 0 0 12a6 6 0 1 0 0-12Z"/>
<path fill="#FB923C" d="M68 25H90Q98 25 98 33V75Q98 83 90 83H49Z"/></svg>`;

function getImageUrls(config, image) {
  if (!image?.startsWith('/media/')) return { full: image, thumbnail: image };
  const full = `${config.functionsUrl}${image}`;
  return { full, thumbnail: `${full}/thumbnail` };
}

/** Renders each `[label, value]` of `entries` that has a value, with both parts escaped. */
function renderEntries(entries, renderEntry) {
  return entries
    .filter(([, value]) => value)
    .map(([label, value]) => renderEntry(escapeHtml(label), escapeHtml(value)))
    .join('\n');
}

function renderButtons(config, target, texts) {
  const route = getAppRoute(target);
  const buttons = [
    [texts.openApp, `${APP_SCHEME}://${route}`],
    [texts.openWeb, config.webAppUrl && `${config.webAppUrl.replace(/\/$/, '')}${route}`],
    [texts.installAndroid, config.androidAppUrl],
    [texts.installIos, config.iosAppUrl],
  ];
  return renderEntries(buttons, (label, url) => `<a href="${url}">${label}</a>`);
}

// Installing from a store loses the link, so its codes are shown for typing.
function renderCodes(target, preview, texts) {
  const codes = [
    [texts.slashCode, preview.slashCode && formatCode(preview.slashCode)],
    [texts.referralCode, target.referralCode],
  ];
  return renderEntries(codes, (label, code) => `<p>${label} <b class="code">${code}</b></p>`);
}

/** Returns the HTML of a share link. It has no script, and loads only the thumbnail. */
export function renderLinkPage({ config, language, target, preview }) {
  const texts = LINK_TEXTS[language];
  const otherLanguage = language === 'en' ? 'sw' : 'en';
  const languageQuery = new URLSearchParams({ lang: otherLanguage });
  if (target.referralCode) languageQuery.set('ref', target.referralCode);

  const imageUrls = getImageUrls(config, preview.image);
  // The price comes first because WhatsApp truncates a long title.
  const title = preview.price ? `${formatMoney(preview.price)} · ${preview.title}` : preview.title;
  const previewTags = [
    ['og:site_name', 'Fyeka'],
    ['og:type', 'website'],
    ['og:title', title],
    ['og:description', preview.description],
    ['og:url', buildShareUrl(config, target)],
    ['og:image', imageUrls.full],
  ];

  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
${target.kind === 'product' ? '' : '<meta name="robots" content="noindex">'}
<title>${escapeHtml(title)}</title>
${renderEntries(previewTags, (name, content) => `<meta property="${name}" content="${content}">`)}
<link rel="icon" href="data:,">
<style>${STYLES}</style>
</head>
<body>
<header>${LOGO}<b>Fyeka</b>
<a lang="${otherLanguage}" href="?${escapeHtml(languageQuery)}">${LINK_TEXTS[otherLanguage].languageName}</a></header>
<main>
${imageUrls.thumbnail ? `<img src="${escapeHtml(imageUrls.thumbnail)}" alt="" width="180" height="180">` : ''}
<h1>${escapeHtml(preview.title)}</h1>
${preview.price ? `<p class="price">${formatMoney(preview.price)}</p>` : ''}
<p>${escapeHtml(preview.description)}</p>
${renderButtons(config, target, texts)}
${renderCodes(target, preview, texts)}
</main>
</body>
</html>`;
}
