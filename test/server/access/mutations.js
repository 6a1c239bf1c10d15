// Longer than the largest file that any callable accepts, and under the 10 MB of a request.
const HUGE_STRING = 'x'.repeat(8_000_000);
const HUGE_ARRAY_LENGTH = 200_000;
const NESTING_DEPTH = 20_000;

/** Fits a 60-character field until NFKC turns each character into 18. */
export const EXPANDING_TEXT = '\uFDFA'.repeat(60);

function createNestedObject() {
  let value = {};
  for (let depth = 0; depth < NESTING_DEPTH; depth += 1) value = { value };
  return value;
}

const VALUES_BY_TYPE = {
  string: 'text',
  number: 7,
  boolean: true,
  array: ['text'],
  object: { a: 1 },
};
const NESTED_OBJECT = createNestedObject();

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Values that no field accepts, by the type of the valid `value`. */
const INVALID_VALUE_BUILDERS = {
  string: () => ({ 'a huge string': HUGE_STRING }),
  number: () => ({ '1e308': 1e308, '-1e308': -1e308, Infinity, NaN }),
  boolean: () => ({}),
  array: ([item]) => ({
    'a huge array': Array(HUGE_ARRAY_LENGTH).fill(item),
    'a huge array of nulls': Array(HUGE_ARRAY_LENGTH).fill(null),
  }),
  object: (value) => ({
    'an extra field': { ...value, isAdmin: true },
    'an extra field named constructor': { ...value, constructor: 'text' },
    'an extra field with a huge name': { ...value, [HUGE_STRING]: 'text' },
  }),
};

/** Values that some fields accept, by the type of the valid `value`. */
const UNUSUAL_VALUE_BUILDERS = {
  string: (value) => ({
    'an empty string': '',
    'invisible characters': '\u200B \u202E',
    'the id "constructor"': 'constructor',
    'the id "__proto__"': '__proto__',
    'a slash': `${value}/child`,
    'a dot segment': '../settings/shop',
    'a lone surrogate': `${value}\uD83D`,
    'a NUL character': `${value}\0`,
    'only punctuation': '---',
    'its first half': value.slice(0, value.length / 2),
    'a 2,000-character prefix': 'x'.repeat(2000) + value,
    'text that normalization expands': EXPANDING_TEXT,
  }),
  number: () => ({
    zero: 0,
    'minus one': -1,
    'a fraction': 1.5,
    'the year 2199': Date.UTC(2199, 0),
    'the largest integer': Number.MAX_SAFE_INTEGER,
    'the smallest integer': Number.MIN_SAFE_INTEGER,
  }),
  boolean: (value) => ({ 'its opposite': !value }),
  array: (value) => ({
    'an empty array': [],
    'repeated items': [...value, ...value],
    'reversed items': value.toReversed(),
  }),
  object: () => ({ 'an empty object': {} }),
};

function listReplacements(value) {
  const type = getType(value);
  const wrongTypes = Object.entries(VALUES_BY_TYPE).filter(([otherType]) => otherType !== type);
  const invalidValues = {
    ...Object.fromEntries(wrongTypes),
    ...INVALID_VALUE_BUILDERS[type](value),
    'deep nesting': NESTED_OBJECT,
  };
  const unusualValues = { null: null, ...UNUSUAL_VALUE_BUILDERS[type](value) };
  const toMutations = (values, isInvalid) =>
    Object.entries(values).map(([label, input]) => ({ label: `: ${label}`, input, isInvalid }));
  return [...toMutations(invalidValues, true), ...toMutations(unusualValues, false)];
}

function replaceChild(parent, key, child) {
  return Array.isArray(parent) ? parent.with(Number(key), child) : { ...parent, [key]: child };
}

function removeChild(parent, key) {
  if (Array.isArray(parent)) return parent.toSpliced(Number(key), 1);
  return Object.fromEntries(Object.entries(parent).filter(([otherKey]) => otherKey !== key));
}

function listChildMutations(parent, key) {
  const removal = { label: `.${key}: missing`, input: removeChild(parent, key), isInvalid: false };
  const changes = listMutations(parent[key]).map(({ label, input, isInvalid }) => ({
    label: `.${key}${label}`,
    input: replaceChild(parent, key, input),
    isInvalid,
  }));
  return [removal, ...changes];
}

/**
 * Returns every copy of `value` that differs from it in one position.
 * @returns {{ label: string, input: *, isInvalid: boolean }[]} `isInvalid`: it must be refused.
 */
export function listMutations(value) {
  const keys = typeof value === 'object' ? Object.keys(value) : [];
  return [...listReplacements(value), ...keys.flatMap((key) => listChildMutations(value, key))];
}
