import { parseSharePath } from '@fyeka/domain/shareLinks';
import { findAppAssociation } from './appAssociations.js';
import { renderLinkPage } from './linkPage.js';
import { loadLinkPreview } from './linkPreview.js';
import { LINK_TEXTS } from './linkTexts.js';

// The first is the default.
const LANGUAGES = ['sw', 'en'];
const PAGE_HEADERS = {
  // Short, because every cut changes the price.
  'Cache-Control': 'public, max-age=30',
  'Content-Security-Policy': "default-src 'none'; img-src * data:; style-src 'unsafe-inline'",
  'X-Content-Type-Options': 'nosniff',
};

function getLanguage(request) {
  if (LANGUAGES.includes(request.query.lang)) return request.query.lang;
  return request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
}

export async function handleLinkRequest(dependencies, request, response) {
  const { config } = dependencies;
  const association = findAppAssociation(config, request.path);
  if (association) return response.json(association);

  const language = getLanguage(request);
  const texts = LINK_TEXTS[language];
  const target = parseSharePath(request.path, request.query.ref);
  const preview = target && (await loadLinkPreview(dependencies, target, texts));
  response.set(PAGE_HEADERS).vary('Accept-Language');
  if (preview) return response.send(renderLinkPage({ config, language, target, preview }));

  // A dead link still leads to Home, with its referral code.
  const homeTarget = { kind: 'join', referralCode: target?.referralCode ?? null };
  const page = renderLinkPage({ config, language, target: homeTarget, preview: texts.notFound });
  return response.status(404).send(page);
}
