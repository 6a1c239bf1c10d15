import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';

import { getErrorMessage } from '../lib/errors';
import { discardPhoto, uploadPhoto } from '../lib/photos';

/**
 * Binds an array of photo URLs to a form. `uploads` holds the unfinished photos, each
 * `{ id, uri, status, error }`; the field is invalid while there is one.
 */
export function usePhotoField({ control, name, purpose, trackUploads }) {
  const [uploads, setUploads] = useState([]);
  const unfinishedIds = useRef(new Set());
  const unsavedUrls = useRef(new Set());
  const uploadQueue = useRef(Promise.resolve());
  const nextUploadId = useRef(0);

  const validateUploads = () =>
    unfinishedIds.current.size === 0 || getErrorMessage({ reason: 'photosUnfinished' });
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateUploads },
  });

  // An upload outlives the render that started it.
  const latestUrls = useRef(field.value);
  useEffect(() => {
    latestUrls.current = field.value;
  }, [field.value]);

  const hasUploads = uploads.length > 0;
  useEffect(() => (hasUploads ? trackUploads?.() : undefined), [hasUploads, trackUploads]);

  // Leaving the form cancels the queued uploads.
  useEffect(() => {
    const ids = unfinishedIds.current;
    return () => ids.clear();
  }, []);

  function setUrls(urls) {
    latestUrls.current = urls;
    field.onChange(urls);
  }

  function updateUpload(id, changes) {
    setUploads((items) => items.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  }

  /** Setting the value, even unchanged, makes the form validate the field again. */
  function finishUpload(id, addedUrls) {
    unfinishedIds.current.delete(id);
    setUploads((items) => items.filter((item) => item.id !== id));
    setUrls([...latestUrls.current, ...addedUrls]);
  }

  async function runUpload({ id, uri }) {
    const isCancelled = () => !unfinishedIds.current.has(id);
    if (isCancelled()) return;
    try {
      updateUpload(id, { status: 'shrinking' });
      const onShrunk = () => updateUpload(id, { status: 'sending' });
      const url = await uploadPhoto(uri, { purpose, onShrunk });
      if (isCancelled()) {
        discardPhoto(url);
        return;
      }
      unsavedUrls.current.add(url);
      finishUpload(id, [url]);
    } catch (error) {
      updateUpload(id, { status: 'failed', error });
    }
  }

  /** Uploads run one at a time, which keeps their order and bounds the memory in use. */
  function queueUpload(upload) {
    updateUpload(upload.id, { status: 'queued', error: null });
    uploadQueue.current = uploadQueue.current.then(() => runUpload(upload));
  }

  function addPhoto(uri) {
    const upload = { id: nextUploadId.current, uri, status: 'queued', error: null };
    nextUploadId.current += 1;
    unfinishedIds.current.add(upload.id);
    setUploads((items) => [...items, upload]);
    queueUpload(upload);
  }

  function movePhoto(url, index) {
    const otherUrls = field.value.filter((otherUrl) => otherUrl !== url);
    setUrls([...otherUrls.slice(0, index), url, ...otherUrls.slice(index)]);
  }

  /** A saved photo stays in the store: the edit may be discarded, and orders may have copied it. */
  function removePhoto(url) {
    setUrls(field.value.filter((otherUrl) => otherUrl !== url));
    if (unsavedUrls.current.has(url)) discardPhoto(url);
  }

  return {
    fieldRef: field.ref,
    urls: field.value,
    errorMessage: fieldState.error?.message,
    uploads,
    addPhoto,
    movePhoto,
    removePhoto,
    retryUpload: queueUpload,
    cancelUpload: ({ id }) => finishUpload(id, []),
  };
}
