import { z } from 'zod';
import { timestampCursorSchema } from '../../core/paging.js';

export const listActivitySchema = z.strictObject({ cursor: timestampCursorSchema });
