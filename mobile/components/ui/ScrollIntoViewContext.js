import { createContext } from 'react';

/** A function that scrolls the nearest ContentScrollView to a descendant view, or null outside one. */
export const ScrollIntoViewContext = createContext(null);
