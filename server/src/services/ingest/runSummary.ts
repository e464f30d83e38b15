/** What a job did with the posts of one source or server. */
export interface RunSummary {
  name: string;
  /** One for each post. */
  outcomes: string[];
  /** Why the job stopped early for this source or server. */
  failure?: string;
}

/** Formats a summary as "name: 12 added, 3 adult, 1 repost". */
export function formatRunSummary({
  name,
  outcomes,
  failure,
}: RunSummary): string {
  const counts = new Map<string, number>();
  for (const outcome of outcomes.toSorted()) {
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  const parts = [...counts].map(([outcome, count]) => `${count} ${outcome}`);
  if (failure) {
    parts.push(`failed: ${failure}`);
  }
  return `${name}: ${parts.join(', ') || 'no posts'}`;
}
