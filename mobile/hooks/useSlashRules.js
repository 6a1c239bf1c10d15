import { getDocument } from '../lib/firestore';
import { listSlashRules, saveSlashRule, stopSlashRule } from '../lib/slash';
import { useAction } from './useAction';
import { usePagedCall } from './usePagedCall';
import { useServerQuery } from './useServerQuery';

const RULE_KEYS = [['slashRules'], ['products']];

export const useSlashRules = () => usePagedCall(['slashRules', 'all'], listSlashRules);
export const useSaveSlashRule = () => useAction(saveSlashRule, { invalidates: RULE_KEYS });
export const useStopSlashRule = () => useAction(stopSlashRule, { invalidates: RULE_KEYS });

/** Never cached, because a form reads its initial values only once. */
export function useRuleToEdit(productId) {
  return useServerQuery(
    ['slashRules', 'edit', productId],
    () => getDocument('slashRules', productId),
    { enabled: Boolean(productId), gcTime: 0 },
  );
}
