import { MAX_NAME_LENGTH } from '@fyeka/domain/limits';
import { z } from 'zod';
import { createTextSchema } from '../../core/schemas.js';

export const saveNameSchema = z.strictObject({ name: createTextSchema(MAX_NAME_LENGTH) });
