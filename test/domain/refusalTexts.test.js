import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRefusalText } from '../support/access/refusalTexts.js';
import { listCaptures, readSource, SERVER_DIRECTORIES } from '../support/sourceFiles.js';

// Each captures source text whose string literals are refusal reasons.
const REASON_EXPRESSIONS = [
  /createRefusal\(([^,)]+)/g,
  /\b(?:reason|overlapReason)(?::| =) ([^,;}]+)/g,
  /function find\w+Blocker\((.+?)\n\}/gs,
  /const REPEAT_REASONS = (\{.+?\})/gs,
];
const UNCOMPARED_STRING_LITERAL = /(?<!== )'(\w+)'/g;
const DELETION_REASON_KEY = /\b(deletion[A-Z]\w+):/g;
// The `reason` of a parcel's cancellation, which is not a refusal.
const CANCELLATION_REASONS = ['buyerRequest', 'lost', 'otherParcel', 'unpaid'];

function listRefusalReasons() {
  const source = readSource(SERVER_DIRECTORIES);
  const expressions = listCaptures(source, REASON_EXPRESSIONS).join('\n');
  const reasons = [
    ...listCaptures(expressions, [UNCOMPARED_STRING_LITERAL]),
    ...listCaptures(source, [DELETION_REASON_KEY]),
  ];
  return reasons.filter((reason) => !CANCELLATION_REASONS.includes(reason));
}

const reasons = listRefusalReasons();

test('the scan finds a reason in each form that the source uses', () => {
  const samples = [
    'notFound',
    'alreadyReviewed',
    'cashLimit',
    'payoutHeldForDebt',
    'saleOverlap',
    'variantRequired',
    'deletionOrderOpen',
  ];
  assert.deepEqual(
    samples.filter((reason) => !reasons.includes(reason)),
    [],
  );
});

for (const language of ['en', 'sw']) {
  test(`every refusal reason of the server and the domain has a text in locales/${language}`, () => {
    assert.deepEqual(
      reasons.filter((reason) => !findRefusalText(reason, language)),
      [],
    );
  });
}
