import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FEATURES_DIRECTORY = path.join(import.meta.dirname, '../../functions/features');
const PARENT_IMPORT_PATTERN = /from '(\.\.\/[^']+)'/g;

function getFeatureName(filePath) {
  return path.relative(FEATURES_DIRECTORY, filePath).split(path.sep)[0];
}

function getImportedFeatureName(filePath, specifier) {
  return getFeatureName(path.resolve(path.dirname(filePath), specifier));
}

/** Returns a map from each feature to the set of features that it imports. */
function readFeatureGraph() {
  const graph = new Map();
  for (const fileName of readdirSync(FEATURES_DIRECTORY, { recursive: true })) {
    if (!fileName.endsWith('.js')) continue;
    const filePath = path.join(FEATURES_DIRECTORY, fileName);
    const feature = getFeatureName(filePath);
    if (!graph.has(feature)) graph.set(feature, new Set());
    for (const [, specifier] of readFileSync(filePath, 'utf8').matchAll(PARENT_IMPORT_PATTERN)) {
      graph.get(feature).add(getImportedFeatureName(filePath, specifier));
    }
  }
  return graph;
}

/** Returns the shortest chain of imports from `start` to `end`, or undefined. */
function findImportChain(graph, start, end) {
  const chains = new Map([[start, [start]]]);
  for (const [feature, chain] of chains) {
    for (const next of graph.get(feature) ?? []) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return chains.get(end);
}

/** An ESLint rule. Unlike import/no-cycle, it treats each feature's directory as one module. */
export const noFeatureCycle = {
  meta: {
    type: 'problem',
    messages: {
      cycle:
        'Features import each other: {{chain}}. Move the shared code to a feature that both can import.',
    },
  },
  create(context) {
    const feature = getFeatureName(context.filename);
    let graph;
    return {
      'ImportDeclaration, ExportNamedDeclaration[source]'({ source }) {
        const importedFeature = getImportedFeatureName(context.filename, source.value);
        if (importedFeature === feature || importedFeature === '..') return;
        graph ??= readFeatureGraph();
        const chain = findImportChain(graph, importedFeature, feature);
        if (!chain) return;
        context.report({
          node: source,
          messageId: 'cycle',
          data: { chain: [feature, ...chain].join(' → ') },
        });
      },
    };
  },
};
