import { randomUUID } from 'node:crypto';
import type { FriendKind, PublicProfile } from '@kikir/common';
import {
  type AccountRecord,
  findRequired,
  getAccount,
  getById,
  type Handlers,
  type Records,
  toPage,
  toSummary,
} from './records';

const FILTER_BY_KIND: Record<FriendKind, (profile: PublicProfile) => boolean> =
  {
    mutuals: profile =>
      profile.followState === 'accepted' &&
      profile.followerState === 'accepted',
    followers: profile => profile.followerState === 'accepted',
    following: profile => profile.followState !== null,
    requests: profile => profile.followerState === 'requested',
  };

/** Returns the profile of every other user who is visible to `caller`. */
function listProfiles(caller: AccountRecord, { accounts }: Records) {
  return accounts
    .filter(
      other =>
        other !== caller &&
        !other.blockedIds.has(caller.user.id) &&
        !caller.blockedIds.has(other.user.id),
    )
    .map(({ user, follows }) => ({
      ...toSummary(user),
      level: user.level,
      isPrivate: user.isPrivate,
      followState: caller.follows.get(user.id) ?? null,
      followerState: follows.get(caller.user.id) ?? null,
    }));
}

export const socialHandlers: Handlers = {
  searchUsers: ({ q }, caller, records) =>
    toPage(
      listProfiles(caller, records).filter(({ handle }) =>
        handle.startsWith(q),
      ),
    ),

  getUser: ({ userId }, caller, records) =>
    getById(listProfiles(caller, records), userId),

  listFriends: ({ kind }, caller, records) =>
    toPage(listProfiles(caller, records).filter(FILTER_BY_KIND[kind])),

  followUser({ userId }, caller, records) {
    const { isPrivate, followState } = getById(
      listProfiles(caller, records),
      userId,
    );
    const state = followState ?? (isPrivate ? 'requested' : 'accepted');
    caller.follows.set(userId, state);
    return { state };
  },

  unfollowUser({ userId }, { follows }) {
    follows.delete(userId);
  },

  acceptFollowRequest({ userId }, { user }, { accounts }) {
    const follower = findRequired(
      accounts,
      other => other.user.id === userId && other.follows.has(user.id),
    );
    follower.follows.set(user.id, 'accepted');
  },

  declineFollowRequest({ userId }, { user }, records) {
    getAccount(records, userId).follows.delete(user.id);
  },

  blockUser({ userId }, { user, follows, blockedIds }, records) {
    getAccount(records, userId).follows.delete(user.id);
    follows.delete(userId);
    blockedIds.add(userId);
  },

  unblockUser({ userId }, { blockedIds }) {
    blockedIds.delete(userId);
  },

  listBlocks: (_input, { blockedIds }, records) =>
    toPage([...blockedIds].map(id => toSummary(getAccount(records, id).user))),

  createMute({ memeId, kind }, { mutes }, { memes }) {
    const meme = getById(memes, memeId);
    const key = meme[`${kind}Key`];
    if (!mutes.some(mute => mute.key === key)) {
      mutes.push({ id: randomUUID(), kind, key, name: meme[`${kind}Name`] });
    }
    return mutes.find(mute => mute.key === key);
  },

  deleteMute({ muteId }, caller) {
    caller.mutes = caller.mutes.filter(({ id }) => id !== muteId);
  },

  listMutes: (_input, { mutes }) => toPage(mutes),

  createReport(report, { reports }) {
    reports.set(report.targetId, report);
  },

  withdrawReport({ targetId }, { reports }) {
    reports.delete(targetId);
  },
};
