import type { ReportReason, ReportTarget } from '@kikir/common';
import { listAllItems } from './paging';
import type { TestServer } from './testServer';
import { createUser, type TestUser } from './users';

export function toTarget(
  targetType: ReportTarget['targetType'],
  { id }: { id: string },
) {
  return { targetType, targetId: id };
}

export function sendReport(
  reporter: TestUser,
  target: ReportTarget,
  reason: ReportReason = 'other',
) {
  return reporter.call('createReport', { ...target, reason });
}

/** Has `count` new users report `target` at the same time, and returns them. */
export async function createReporters(
  server: TestServer,
  target: ReportTarget,
  count: number,
) {
  const reporters = await Promise.all(
    Array.from({ length: count }, () => createUser(server)),
  );
  await Promise.all(reporters.map(reporter => sendReport(reporter, target)));
  return reporters;
}

/** Returns the entry of `target` in the report queue, if it has one. */
export async function findReportedItem(staff: TestUser, target: ReportTarget) {
  const items = await listAllItems(staff, 'listReportedItems');
  return items.find(item => item.targetId === target.targetId);
}

export async function getMemeStatus({ database }: TestServer, memeId: string) {
  const { status } = await database.queryRequiredRow<{ status: string }>(
    'SELECT status FROM memes WHERE id = $1',
    [memeId],
  );
  return status;
}
