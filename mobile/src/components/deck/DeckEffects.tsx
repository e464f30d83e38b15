import {
  useDeckRefills,
  useImagePrefetch,
  useSwipeInvalidation,
} from '../../hooks/deckSync';

/** Runs the Deck's background work. It renders nothing, so its updates re-render no card. */
export function DeckEffects(): null {
  useDeckRefills();
  useImagePrefetch();
  useSwipeInvalidation();
  return null;
}
