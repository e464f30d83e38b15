import {
  BLACK,
  createEmoji,
  createPath,
  createRectangle,
  createText,
  SCENE_WIDTH,
  WHITE,
  type Box,
  type Shape,
} from '../drawing/shapes';
import type { LabelledEmoji, Layout } from './layout';
import type { Palette } from './palettes';

const GUTTER = 10;
const PANEL_HEIGHT = 420;
const SPEAKER_SIZE = 150;
const LISTENER_SIZE = 104;

interface Panel {
  box: Box;
  line: LabelledEmoji;
  listener: string;
  isSpeakerLeft: boolean;
}

function createPanel(
  { box, line: [speaker, speech], listener, isSpeakerLeft }: Panel,
  palette: Palette,
): Shape[] {
  const [x, y, width, height] = box;
  const speakerX = x + width * (isSpeakerLeft ? 0.28 : 0.72);
  const listenerX = x + width * (isSpeakerLeft ? 0.78 : 0.22);
  const groundY = y + height - 22;
  const getCharacterBox = (centerX: number, size: number): Box => [
    centerX - size / 2,
    groundY - size,
    size,
    size,
  ];
  return [
    createRectangle(box, isSpeakerLeft ? palette.light : palette.accent),
    createRectangle([x, y + height - 56, width, 56], '#00000014'),
    createRectangle([x + 14, y + 14, width - 28, 196], WHITE, 30),
    createPath(`M${speakerX - 20} ${y + 208}h40l-20 30Z`, WHITE),
    {
      kind: 'emoji',
      content: listener,
      box: getCharacterBox(listenerX, LISTENER_SIZE),
      isDecorative: true,
    },
    createEmoji(speaker, getCharacterBox(speakerX, SPEAKER_SIZE)),
    createText(speech, [x + 28, y + 24, width - 56, 176], {
      maxSize: Math.min(56, Math.round(width / 10)),
    }),
  ];
}

function createPanelGrid(columnCount: number, lines: LabelledEmoji[]): Layout {
  const columnWidth = (SCENE_WIDTH - GUTTER) / columnCount;
  const rowHeight = PANEL_HEIGHT + GUTTER;
  return palette => ({
    description: {
      en: `A comic in ${lines.length} panels`,
      tr: `${lines.length} karelik bir karikatür`,
    },
    height: GUTTER + Math.ceil(lines.length / columnCount) * rowHeight,
    background: BLACK,
    shapes: lines.flatMap((line, index) => {
      const box: Box = [
        GUTTER + (index % columnCount) * columnWidth,
        GUTTER + Math.floor(index / columnCount) * rowHeight,
        columnWidth - GUTTER,
        PANEL_HEIGHT,
      ];
      const [listener] = lines[index - 1] ?? lines[index + 1] ?? line;
      return createPanel(
        { box, line, listener, isSpeakerLeft: index % 2 === 0 },
        palette,
      );
    }),
  });
}

/** Two characters take turns, one of `lines` a panel, in two columns. */
export function createComic(...lines: LabelledEmoji[]): Layout {
  return createPanelGrid(2, lines);
}

/** A comic in one column, several times as tall as it is wide. */
export function createTallStrip(...lines: LabelledEmoji[]): Layout {
  return createPanelGrid(1, lines);
}
