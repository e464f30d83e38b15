export type Box = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

export type Font = 'display' | 'bold' | 'medium';

export interface RectangleShape {
  kind: 'rectangle';
  box: Box;
  color: string;
  radius: number;
}

export interface PathShape {
  kind: 'path';
  /** SVG path data. */
  data: string;
  color: string;
}

/** A row of emoji, as large as fits and centred in `box`. */
export interface EmojiShape {
  kind: 'emoji';
  box: Box;
  content: string;
  /** Omits the shape from the alt text. */
  isDecorative?: boolean;
}

export interface TextStyle {
  font: Font;
  maxSize: number;
  color: string;
  align: 'left' | 'center' | 'right';
  /** Draws a speech bubble around the wrapped text, extending past its box. */
  bubbleColor?: string;
}

/** Text that wraps and shrinks to fit `box`, and is centred vertically in it. */
export interface TextShape extends TextStyle {
  kind: 'text';
  box: Box;
  content: string;
}

export type Shape = RectangleShape | PathShape | EmojiShape | TextShape;

/** An image as plain data, so that it can be hashed without being rendered. */
export interface Scene {
  height: number;
  background: string;
  /** In painting order, which is also the reading order of the alt text. */
  shapes: readonly Shape[];
  /** Makes an animation: each frame's shapes are painted over `shapes`. */
  frames?: readonly (readonly Shape[])[];
}

export const SCENE_WIDTH = 720;
export const BLACK = '#17181c';
export const GREY = '#5d626c';
export const WHITE = '#ffffff';

export function createRectangle(box: Box, color: string, radius = 0): Shape {
  return { kind: 'rectangle', box, color, radius };
}

export function createCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): Shape {
  return createRectangle(
    [x - radius, y - radius, radius * 2, radius * 2],
    color,
    radius,
  );
}

export function createPath(data: string, color: string): Shape {
  return { kind: 'path', data, color };
}

/** A circular sector between two angles, in turns clockwise from the top. */
export function createSector(
  [x, y, radius]: readonly [x: number, y: number, radius: number],
  startTurns: number,
  endTurns: number,
  color: string,
): Shape {
  const getPoint = (turns: number): string => {
    const angle = turns * 2 * Math.PI;
    return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)]
      .map(value => value.toFixed(1))
      .join(' ');
  };
  const largeArcFlag = Number(endTurns - startTurns > 0.5);
  return createPath(
    `M${x} ${y}L${getPoint(startTurns)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${getPoint(endTurns)}Z`,
    color,
  );
}

export function createEmoji(content: string, box: Box): Shape {
  return { kind: 'emoji', box, content };
}

export function createText(
  content: string,
  box: Box,
  style: Partial<TextStyle> = {},
): Shape {
  return {
    kind: 'text',
    box,
    content,
    font: 'bold',
    maxSize: 44,
    color: BLACK,
    align: 'center',
    ...style,
  };
}
