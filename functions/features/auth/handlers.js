import { addPhone } from './addPhone.js';
import { requestCode } from './requestCode.js';
import { addPhoneSchema, requestCodeSchema, verifyCodeSchema } from './schemas.js';
import { verifyCode } from './verifyCode.js';

export const callables = {
  requestCode: { roles: 'anyone', schema: requestCodeSchema, run: requestCode },
  verifyCode: { roles: 'anyone', schema: verifyCodeSchema, run: verifyCode },
  addPhone: { roles: ['shopper'], schema: addPhoneSchema, run: addPhone },
};
