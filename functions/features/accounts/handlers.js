import { MAX_NAME_LENGTH } from '@fyeka/domain/limits';
import { z } from 'zod';
import { createTextSchema } from '../../core/schemas.js';
import { saveName } from './saveName.js';

export const callables = {
  saveName: {
    roles: ['shopper'],
    schema: z.strictObject({ name: createTextSchema(MAX_NAME_LENGTH) }),
    run: saveName,
  },
};
