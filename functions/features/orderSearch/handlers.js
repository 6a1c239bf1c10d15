import { MAX_NOTE_LENGTH } from '@fyeka/domain/limits';
import { z } from 'zod';
import { createdAtCursorSchema } from '../../core/createdAtPaging.js';
import { createTextSchema } from '../../core/schemas.js';
import { findOrders } from './findOrders.js';

const findOrdersSchema = z.strictObject({
  text: createTextSchema(MAX_NOTE_LENGTH).default(''),
  cursor: createdAtCursorSchema,
});

export const callables = {
  findOrders: { roles: ['admin'], schema: findOrdersSchema, run: findOrders },
};
