import { z } from 'zod';
import { codeSchema } from '../../core/schemas.js';

export const referralCodeSchema = z.strictObject({ referralCode: codeSchema });
