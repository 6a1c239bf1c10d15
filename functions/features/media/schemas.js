import { MEDIA_PURPOSES } from '@fyeka/domain/media';
import { z } from 'zod';
import { mediaUrlSchema } from '../../core/mediaUrls.js';

// `full` and `thumbnail` are base64. uploadMedia checks their size and content.
export const uploadMediaSchema = z.strictObject({
  purpose: z.enum(MEDIA_PURPOSES),
  full: z.string(),
  thumbnail: z.string(),
});

export const removeMediaSchema = z.strictObject({ url: mediaUrlSchema });
