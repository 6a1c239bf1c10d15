import { resolveReport, submitReport } from '../lib/reports';
import { useAction } from './useAction';

export const useSubmitReport = () => useAction(submitReport);

export function useResolveReport() {
  const invalidates = [['reports'], ['products'], ['reviews'], ['profiles'], ['stores']];
  return useAction(resolveReport, { invalidates });
}
