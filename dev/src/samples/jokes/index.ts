import { OBJECT_OPINIONS } from './absurd/objectOpinions';
import { CAT_MANAGEMENT } from './animals/catManagement';
import { BARELY_ADULTING } from './classic/barelyAdulting';
import { SMALL_TALK_COMICS } from './comics/smallTalkComics';
import { ONE_MORE_EPISODE } from './film_tv/oneMoreEpisode';
import { SIDE_QUEST_CLUB } from './gaming/sideQuestClub';
import { ANCIENT_ADMIN } from './history/ancientAdmin';
import { WORKS_LOCALLY } from './programming/worksLocally';
import { LAB_NOTEBOOK } from './science/labNotebook';
import { TINY_VICTORIES } from './wholesome/tinyVictories';
import type { Community } from './community';

export const COMMUNITIES: readonly Community[] = [
  BARELY_ADULTING,
  LAB_NOTEBOOK,
  WORKS_LOCALLY,
  ANCIENT_ADMIN,
  SMALL_TALK_COMICS,
  CAT_MANAGEMENT,
  SIDE_QUEST_CLUB,
  ONE_MORE_EPISODE,
  TINY_VICTORIES,
  OBJECT_OPINIONS,
];
