import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { importListings } from '../lib/listingImport';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLiveDocument } from './useLiveDocument';

const previewImport = (request) => importListings({ ...request, dryRun: true });

/**
 * The state of one import. `request` is the file with the seller's options, and `preview` is always
 * that request's. `layout` outlasts a refused preview, so that its columns can be matched by hand.
 */
export function useListingImport() {
  const [state, setState] = useState({});
  const previewAction = useAction(previewImport);
  const importAction = useAction(importListings, { invalidates: [['products']] });

  async function loadPreview(request) {
    setState({ request, layout: state.layout });
    try {
      const preview = await previewAction.runAsync(request);
      setState({ request, layout: preview.layout, preview });
    } catch (error) {
      setState({ request, layout: error.values?.layout ?? state.layout, previewError: error });
    }
  }

  async function startImport() {
    setState({ ...state, importError: null });
    try {
      setState({
        result: await importAction.runAsync({ ...state.request, requestId: randomUUID() }),
      });
    } catch (error) {
      setState({ ...state, importError: error });
    }
  }

  return {
    ...state,
    isBusy: previewAction.isPending || importAction.isPending,
    runningRequestId: importAction.isPending ? importAction.variables.requestId : null,
    loadPreview,
    startImport,
    reset: () => setState({}),
  };
}

/** Returns `{ processedCount, totalCount }` of the import `requestId`, or null before its first batch. */
export function useImportProgress(requestId) {
  const { storeId } = useAccount().profile;
  const { data: progress } = useLiveDocument('listingImports', storeId);
  return progress?.requestId === requestId ? progress : null;
}
