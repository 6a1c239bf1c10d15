import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';

export const cancelOrderSchema = z.strictObject({ orderId: idSchema });
