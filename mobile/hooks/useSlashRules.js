import { listSlashRules, saveSlashRule, stopSlashRule } from '../lib/slash';
import { useAction } from './useAction';
import { usePagedCall } from './usePagedCall';

const RULE_KEYS = [['slashRules'], ['products']];

export const useSlashRules = () => usePagedCall(['slashRules', 'all'], listSlashRules);
export const useSaveSlashRule = () => useAction(saveSlashRule, { invalidates: RULE_KEYS });
export const useStopSlashRule = () => useAction(stopSlashRule, { invalidates: RULE_KEYS });
