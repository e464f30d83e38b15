import { z } from 'zod';
import type { SkipReason } from '../source';

const ADULT_LABELS = ['porn', 'sexual', 'nudity', 'graphic-media', 'gore'];

export const labelsSchema = z
  .array(
    z.object({
      val: z.string(),
      src: z.string().optional(),
      neg: z.boolean().optional(),
      cts: z.string().default(''),
      exp: z.string().optional(),
    }),
  )
  .default([]);

/** Returns the values of the labels that have neither expired nor been negated by their own labeler. */
export function getActiveLabels(
  labels: z.infer<typeof labelsSchema>,
): string[] {
  const latestLabels = new Map(
    labels
      .toSorted((a, b) => a.cts.localeCompare(b.cts))
      .map(label => [`${label.src} ${label.val}`, label]),
  );
  return [...latestLabels.values()]
    .filter(({ neg, exp }) => !neg && !(exp && Date.parse(exp) <= Date.now()))
    .map(({ val }) => val);
}

/** The reasons that also take down a post after it was ingested. */
export function findRemovalReason(labels: string[]): SkipReason | undefined {
  if (labels.includes('!no-unauthenticated')) {
    return 'opted out';
  }
  if (labels.some(label => label.startsWith('!'))) {
    return 'removed';
  }
  return labels.some(label => ADULT_LABELS.includes(label))
    ? 'adult'
    : undefined;
}
