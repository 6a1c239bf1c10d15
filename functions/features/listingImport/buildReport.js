const MAX_LISTED_CREATIONS = 50;
const MAX_LISTED_UPDATES = 200;
const DESCRIPTION_EXCERPT_LENGTH = 80;

function describeCreation({ row, product }) {
  const { sku, title, categoryId, unit, retailPrice, wholesaleTiers, stock, variants } = product;
  const variantNames = variants.map(({ name }) => name);
  return { row, sku, title, categoryId, unit, retailPrice, wholesaleTiers, stock, variantNames };
}

function getReportedValue(product, field) {
  if (field === 'variants') return product.variants.map(({ name, stock }) => ({ name, stock }));
  if (field === 'description') return product.description.slice(0, DESCRIPTION_EXCERPT_LENGTH);
  return product[field];
}

function describeUpdate({ row, previousProduct, product, changedFields }) {
  const changes = changedFields.map((field) => ({
    field,
    from: getReportedValue(previousProduct, field),
    to: getReportedValue(product, field),
  }));
  return { row, title: product.title, changes };
}

/** Summarizes the EntryPlans of an import. `rowProblems` are those of rows that reached no entry. */
export function buildReport(plans, rowProblems) {
  const listPlans = (outcome) => plans.filter((plan) => plan.outcome === outcome);
  const problems = [...rowProblems, ...listPlans('rejected').flatMap((plan) => plan.problems)];
  return {
    created: listPlans('created').length,
    updated: listPlans('updated').length,
    unchanged: listPlans('unchanged').length,
    keptStockCount: plans.filter(({ keepsStock }) => keepsStock).length,
    problems: problems.toSorted((first, second) => first.row - second.row),
    creations: listPlans('created').slice(0, MAX_LISTED_CREATIONS).map(describeCreation),
    updates: listPlans('updated').slice(0, MAX_LISTED_UPDATES).map(describeUpdate),
  };
}
