import type { Category } from '@kikir/common';
import type { Database } from '@kikir/server/db/database';
import { promoteToStaff } from '@kikir/server/services/account/roles';
import { enqueueJob } from '@kikir/server/services/jobQueue';
import { createApiClient } from '../apiClient';
import { signInByMail } from '../signInByMail';
import type { MailServer } from '../standIns/mailServer';
import { SAMPLE_ACCOUNTS } from './accounts';
import { createSharedHistory, type SampleUser } from './history';

/** Creates the sample accounts through the API, on the first start only. */
export async function seedSampleAccounts(
  serverUrl: string,
  mailServer: MailServer,
  database: Database,
): Promise<void> {
  // Promoting the moderator is the last step, so it marks a complete earlier run.
  if (await database.queryRow(`SELECT 1 FROM users WHERE role = 'staff'`)) {
    return;
  }

  async function createAccount(
    name: keyof typeof SAMPLE_ACCOUNTS,
    categories: Category[],
  ): Promise<SampleUser> {
    const { email, label } = SAMPLE_ACCOUNTS[name];
    const { token, user } = await signInByMail(serverUrl, mailServer, email);
    const client = createApiClient(serverUrl, token);
    await client.call('setHandle', {
      handle: `sample_${name}`,
      displayName: label,
    });
    await client.call('setCategories', { categories });
    return { id: user.id, ...client };
  }

  const ada = await createAccount('ada', ['programming', 'science', 'comics']);
  const deniz = await createAccount('deniz', ['science', 'animals', 'classic']);
  await createSharedHistory(ada, deniz);

  const privateUser = await createAccount('private', ['history', 'wholesome']);
  await privateUser.call('updateMe', { isPrivate: true });
  await deniz.call('followUser', { userId: privateUser.id });
  for (const card of (await privateUser.call('getDeck', { limit: 1 })).cards) {
    await privateUser.call('createReport', {
      targetType: 'meme',
      targetId: card.id,
      reason: 'spam',
    });
  }

  await enqueueJob(database, 'soulmates');
  await createAccount('moderator', ['absurd', 'gaming']);
  await promoteToStaff(database, SAMPLE_ACCOUNTS.moderator.email);
}
