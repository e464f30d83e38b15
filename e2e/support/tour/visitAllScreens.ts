import { randomBytes } from 'node:crypto';
import { createImage } from '@kikir/server/test/sources/support/images';
import { getTopCard } from '../deck';
import { createEmail, readMailedCode } from '../signIn';
import { pickImage } from '../upload';
import type { TourDriver } from './driver';

const LONG_PRESS_MS = 800;

async function visitDeck(driver: TourDriver) {
  const { page, getControl, pressControl, visitScreen, visitSheet } = driver;
  await pressControl('general.tabs.deck', 'tab');
  await visitScreen('Deck', getTopCard(page));
  await pressControl('reports.report');
  await visitSheet('Report a card', getControl('reports.reasons.hate'));
  await pressControl('deck.send');
  await visitSheet('Send', page.getByRole('dialog').getByText('Deniz'));
  await pressControl('deck.zoom');
  await visitScreen('Zoom', getControl('deck.share'));
  await pressControl('general.close');
}

async function visitMailbox(
  driver: TourDriver,
  { friend, sentMeme, receivedText },
) {
  const { page, getControl, getText, pressControl, visitScreen, visitSheet } =
    driver;
  const threadRow = page.getByTestId('list-item').filter({ hasText: 'Deniz' });
  await pressControl('general.tabs.mailbox', 'tab');
  await getText('chat.preview.pick').click();
  await visitScreen('Curator thread', getText('chat.thread.curatorNotice'));
  await pressControl('general.back');

  await friend.call('laughAtMessage', { messageId: sentMeme.id });
  await visitScreen(
    'Mailbox, with a laugh and a new level',
    getText('laughs.levelUp.title'),
  );

  await threadRow.click();
  await visitScreen('Thread', getControl('laughs.laugh'));
  await page
    .getByText(receivedText.text)
    .last()
    .click({ delay: LONG_PRESS_MS });
  await visitSheet('Message menu', getControl('chat.message.reply'));
  await pressControl('chat.reaction.more');
  await visitSheet('Emoji', getControl('chat.reaction.typeAny', 'textbox'));
  await pressControl('chat.composer.attach');
  await visitSheet(
    'Saved laughs',
    page
      .getByRole('dialog')
      .getByRole('button')
      .filter({ has: page.getByRole('img') })
      .first(),
  );
  await pressControl('general.back');
}

async function visitProfile(driver: TourDriver) {
  const { page, getControl, getText, pressControl, visitScreen, visitSheet } =
    driver;
  await pressControl('general.tabs.profile', 'tab');
  await visitScreen('Profile', getText('upload.statuses.pending'));
  await getText('upload.statuses.pending').click();
  await visitSheet('Upload status', getText('upload.statusHints.pending'));

  await pressControl('upload.title');
  await pressControl('upload.submit');
  await visitScreen('Upload', page.getByRole('alert'));
  await pickImage(
    page.getByRole('button', { name: driver.t('upload.chooseImage') }),
    await createImage(),
  );
  await visitScreen('Upload, with a preview', getText('upload.changeImage'));
  await pressControl('general.back');
  await visitSheet('Discard an upload', getControl('upload.discard'));
  await pressControl('general.back');
  await pressControl('upload.discard');
}

async function visitFriends(driver: TourDriver, { requester }) {
  const { page, getControl, pressControl, visitScreen, visitSheet } = driver;
  await pressControl('friends.title');
  await visitScreen('Follow requests', getControl('friends.accept'));
  await page.getByText(requester.handle).click();
  await visitScreen('User profile', getControl('blocks.block'));
  await pressControl('general.back');
  await pressControl('friends.kinds.mutuals', 'radio');
  await visitScreen('Friends', getControl('friends.unfollow'));
  await pressControl('friends.moreOptions');
  await visitSheet('User menu', getControl('blocks.block'));
  await pressControl('general.back');
}

async function visitModeration(driver: TourDriver, { user }) {
  const { page, getControl, getText, pressControl, visitScreen, visitSheet } =
    driver;
  await pressControl('moderation.title');
  await visitScreen('Report queue', getControl('moderation.dismiss'));
  await pressControl('moderation.sections.uploads', 'radio');
  await visitScreen('Upload queue', getControl('moderation.approve'));
  // Other tests add and remove entries of the same queue.
  await page
    .getByTestId('list-item')
    .filter({ hasText: user.handle })
    .getByText(driver.t('moderation.reject'))
    .click();
  await visitSheet('Rejection reasons', getControl('reports.reasons.hate'));
  await pressControl('moderation.sections.log', 'radio');
  await visitScreen('Staff action log', getText('moderation.actions.reject'));
  await pressControl('general.back');
}

async function visitSettings(driver: TourDriver, scenario) {
  const { getControl, getText, pressControl, visitScreen, visitSheet } = driver;
  await pressControl('settings.title');
  await visitScreen('Settings', getText('settings.contact'));
  await pressControl('settings.deleteAccount');
  await visitSheet('Delete the account', getControl('settings.deleteConfirm'));
  await getText('settings.categories').click();
  await visitScreen('Edit categories', getControl('general.save'));
  await pressControl('general.back');
  await pressControl('settings.blockedAndMuted');
  await visitScreen('Blocked users', getControl('blocks.unblock'));
  await pressControl('blocks.muted', 'radio');
  await visitScreen('Mutes', getControl('blocks.unmute'));
  await pressControl('general.back');
  await visitModeration(driver, scenario);
  await pressControl('general.back');
}

/** Signs out with a swipe that cannot be sent. */
async function visitSignOut(driver: TourDriver) {
  const { page, getControl, getText, pressControl, visitSheet } = driver;
  await page.route('**/swipes', route => route.abort());
  await pressControl('general.tabs.deck', 'tab');
  await pressControl('deck.verdicts.meh');
  await pressControl('general.tabs.profile', 'tab');
  await pressControl('settings.title');
  await getText('settings.signOut').click();
  await visitSheet('Unsent writes', getControl('settings.signOutAnyway'));
  await getText('settings.signOut').click();
  await pressControl('settings.signOutAnyway');
}

async function visitOnboarding(driver: TourDriver) {
  const { page, getControl, pressControl, visitScreen } = driver;
  const email = createEmail();
  const emailField = getControl('signIn.emailLabel', 'textbox');
  const codeField = getControl('signIn.codeLabel', 'textbox');
  const handleField = getControl('onboarding.handleLabel', 'textbox');
  await visitScreen('Sign-in', getControl('signIn.continueWithEmail'));
  await pressControl('signIn.continueWithEmail');
  await visitScreen('E-mail', emailField);
  await emailField.fill(email);
  await pressControl('signIn.sendCode');
  await visitScreen('Code', codeField);
  await codeField.fill(await readMailedCode(page, email));
  await visitScreen('Handle', handleField);
  await handleField.fill(`tour_${randomBytes(6).toString('hex')}`);
  await getControl('onboarding.displayNameLabel', 'textbox').fill('Can');
  await pressControl('onboarding.continue');
  await visitScreen('Choose categories', getControl('onboarding.start'));
}

/** Opens every screen and sheet, starting from any tab of the scenario's user. */
export async function visitAllScreens(driver: TourDriver, scenario) {
  await visitDeck(driver);
  await visitMailbox(driver, scenario);
  await visitProfile(driver);
  await visitFriends(driver, scenario);
  await visitSettings(driver, scenario);
  await visitSignOut(driver);
  await visitOnboarding(driver);
}
