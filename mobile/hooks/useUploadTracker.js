import { useCallback, useState } from 'react';

/**
 * Tells a form whether its photo fields have unfinished uploads, which are not form values yet and
 * so do not make it dirty. Pass `trackUploads` to each PhotoField.
 */
export function useUploadTracker() {
  const [activeFieldCount, setActiveFieldCount] = useState(0);
  const trackUploads = useCallback(() => {
    setActiveFieldCount((count) => count + 1);
    return () => setActiveFieldCount((count) => count - 1);
  }, []);
  return { hasUnfinishedUploads: activeFieldCount > 0, trackUploads };
}
