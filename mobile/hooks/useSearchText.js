import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** The state of a search field. `text` is `typedText` trimmed and debounced, to send few requests. */
export function useSearchText(initialText = '') {
  const [typedText, setTypedText] = useState(initialText);
  const trimmedText = typedText.trim();
  const [text, setText] = useState(trimmedText);

  useEffect(() => {
    const timeoutId = setTimeout(() => setText(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [trimmedText]);

  return { text, typedText, setTypedText };
}
