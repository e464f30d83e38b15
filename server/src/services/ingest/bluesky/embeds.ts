import { z } from 'zod';
import { postTextSchema, webUrlSchema } from '../postFields';

const imagesSchema = z.array(
  z.object({ fullsize: webUrlSchema, alt: postTextSchema }),
);

const mediaSchema = z.union([
  z
    .object({
      $type: z.literal('app.bsky.embed.images#view'),
      images: imagesSchema,
    })
    .transform(({ images }) => images),
  z
    .object({
      $type: z.literal('app.bsky.embed.gallery#view'),
      items: imagesSchema,
    })
    .transform(({ items }) => items),
]);

const quoteWithMediaSchema = z
  .object({
    $type: z.literal('app.bsky.embed.recordWithMedia#view'),
    media: mediaSchema,
  })
  .transform(({ media }) => media);

/** Reads a post's own images from its embed. A quote, link, video or unknown embed has none. */
export const embeddedImagesSchema = z
  .union([mediaSchema, quoteWithMediaSchema])
  .catch([]);
