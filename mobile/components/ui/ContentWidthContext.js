import { createContext } from 'react';
import { MAX_WIDTHS } from '../../constants/theme';

/** The current Screen's maximum content width, which its header, body and footer share. */
export const ContentWidthContext = createContext(MAX_WIDTHS.content);
