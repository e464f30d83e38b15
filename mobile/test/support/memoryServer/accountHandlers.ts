import { buildMeme, buildWeights } from '../builders';
import { type Handlers, RouteError, toPage } from './records';

export const accountHandlers: Handlers = {
  getServerInfo: () => ({ contactEmail: 'support@kikir.example' }),

  getMe: (_input, { user }) => user,

  updateMe: (fields, { user }) => Object.assign(user, fields),

  setHandle(names, caller, { accounts }) {
    if (
      accounts.some(
        other => other !== caller && other.user.handle === names.handle,
      )
    ) {
      throw new RouteError('handle_taken');
    }
    return Object.assign(caller.user, names);
  },

  setCategories({ categories }, { user }) {
    for (const [category, weight] of Object.entries(buildWeights(categories))) {
      if (
        categories.includes(category) !== user.categories.includes(category)
      ) {
        user.weights[category] = weight;
      }
    }
    return Object.assign(user, { categories });
  },

  deleteMe(_input, { user }) {
    user.status = 'deleting';
  },

  uploadMeme(fields, { user }, { memes }) {
    const meme = buildMeme({
      ...fields,
      sourceType: 'user',
      postUrl: null,
      uploaderId: user.id,
      creatorName: user.handle,
      communityName: 'Kikir',
      status: 'pending',
    });
    memes.push(meme);
    return { ...meme, rejectionReason: null };
  },

  listUploads: (_input, { user }, { memes }) =>
    toPage(
      memes
        .filter(meme => meme.uploaderId === user.id)
        .map(meme => ({ ...meme, rejectionReason: null }))
        .reverse(),
    ),
};
