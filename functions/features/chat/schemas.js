import { MAX_MESSAGE_LENGTH } from '@fyeka/domain/chat';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../../core/schemas.js';

export const openStoreThreadSchema = z.strictObject({ storeId: idSchema });

export const openBuyerThreadSchema = z.strictObject({ parcelId: idSchema });

export const sendMessageSchema = z.strictObject({
  threadId: idSchema,
  messageId: idSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  productId: idSchema.optional(),
});

export const markThreadReadSchema = z.strictObject({
  threadId: idSchema,
  sequence: z.int().min(0),
});

export const setThreadBlockedSchema = z.strictObject({
  threadId: idSchema,
  isBlocked: z.boolean(),
});
