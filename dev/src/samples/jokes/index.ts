import { FEVER_DREAMS } from './absurd/feverDreams';
import { MINISTRY_OF_NONSENSE } from './absurd/ministryOfNonsense';
import { OBJECT_OPINIONS } from './absurd/objectOpinions';
import { OLUR_OYLE_SEYLER } from './absurd/olurOyleSeyler';
import { CAT_MANAGEMENT } from './animals/catManagement';
import { DOG_DISPATCH } from './animals/dogDispatch';
import { MAHALLE_KEDILERI } from './animals/mahalleKedileri';
import { WILDLIFE_DESK } from './animals/wildlifeDesk';
import { AILE_GRUBU } from './classic/aileGrubu';
import { BARELY_ADULTING } from './classic/barelyAdulting';
import { OFFICE_SURVIVAL } from './classic/officeSurvival';
import { SOCIAL_BATTERY } from './classic/socialBattery';
import { INNER_MONOLOGUE } from './comics/innerMonologue';
import { KITCHEN_DRAWER } from './comics/kitchenDrawer';
import { SMALL_TALK_COMICS } from './comics/smallTalkComics';
import { ONE_MORE_EPISODE } from './film_tv/oneMoreEpisode';
import { PLOT_HOLE_PATROL } from './film_tv/plotHolePatrol';
import { SOFA_CRITICS } from './film_tv/sofaCritics';
import { RESPAWN_LOUNGE } from './gaming/respawnLounge';
import { SIDE_QUEST_CLUB } from './gaming/sideQuestClub';
import { TABLE_FLIPPERS } from './gaming/tableFlippers';
import { ANCIENT_ADMIN } from './history/ancientAdmin';
import { FOOTNOTES_CLUB } from './history/footnotesClub';
import { MEDIEVAL_PROBLEMS } from './history/medievalProblems';
import { BENDE_CALISIYOR } from './programming/bendeCalisiyor';
import { PROD_IS_DOWN } from './programming/prodIsDown';
import { PULL_REQUESTS } from './programming/pullRequests';
import { WORKS_LOCALLY } from './programming/worksLocally';
import { EVOLUTION_SUPPORT } from './science/evolutionSupport';
import { LAB_NOTEBOOK } from './science/labNotebook';
import { OUTER_SPACING } from './science/outerSpacing';
import { KIND_STRANGERS } from './wholesome/kindStrangers';
import { SOFT_HOURS } from './wholesome/softHours';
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
  OFFICE_SURVIVAL,
  SOCIAL_BATTERY,
  OUTER_SPACING,
  EVOLUTION_SUPPORT,
  PROD_IS_DOWN,
  PULL_REQUESTS,
  MEDIEVAL_PROBLEMS,
  FOOTNOTES_CLUB,
  KITCHEN_DRAWER,
  INNER_MONOLOGUE,
  DOG_DISPATCH,
  WILDLIFE_DESK,
  RESPAWN_LOUNGE,
  TABLE_FLIPPERS,
  PLOT_HOLE_PATROL,
  SOFA_CRITICS,
  KIND_STRANGERS,
  SOFT_HOURS,
  MINISTRY_OF_NONSENSE,
  FEVER_DREAMS,
  AILE_GRUBU,
  MAHALLE_KEDILERI,
  BENDE_CALISIYOR,
  OLUR_OYLE_SEYLER,
];
