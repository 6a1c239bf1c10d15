import { MAX_NOTE_LENGTH } from '@fyeka/domain/limits';
import { z } from 'zod';
import { timestampCursorSchema } from '../../core/paging.js';
import { createTextSchema } from '../../core/schemas.js';

export const findOrdersSchema = z.strictObject({
  text: createTextSchema(MAX_NOTE_LENGTH).default(''),
  cursor: timestampCursorSchema,
});
