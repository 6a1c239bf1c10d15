import { saveName } from './saveName.js';
import { saveNameSchema } from './schemas.js';

export const callables = {
  saveName: { roles: ['shopper'], schema: saveNameSchema, run: saveName },
};
