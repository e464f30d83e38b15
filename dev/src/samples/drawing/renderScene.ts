import {
  createCanvas,
  GifEncoder,
  Path2D,
  type Canvas,
  type SKRSContext2D,
} from '@napi-rs/canvas';
import { paintEmoji } from './paintEmoji';
import { paintText } from './paintText';
import { SCENE_WIDTH, type Scene, type Shape } from './shapes';

const JPEG_QUALITY = 92;
/** The palette of a GIF frame is built from every nth pixel. */
const GIF_SAMPLING_INTERVAL = 30;
const FRAME_DELAY_MS = 450;
const LAST_FRAME_DELAY_MS = 2600;

async function paintShape(context: SKRSContext2D, shape: Shape): Promise<void> {
  switch (shape.kind) {
    case 'rectangle':
      context.fillStyle = shape.color;
      context.beginPath();
      context.roundRect(...shape.box, shape.radius);
      return context.fill();
    case 'path':
      context.fillStyle = shape.color;
      return context.fill(new Path2D(shape.data));
    case 'text':
      return paintText(context, shape);
    case 'emoji':
      return paintEmoji(context, shape);
  }
}

async function paintFrame(
  scene: Scene,
  frameShapes: readonly Shape[] = [],
): Promise<Canvas> {
  const canvas = createCanvas(SCENE_WIDTH, scene.height);
  const context = canvas.getContext('2d');
  context.fillStyle = scene.background;
  context.fillRect(0, 0, SCENE_WIDTH, scene.height);
  for (const shape of [...scene.shapes, ...frameShapes]) {
    await paintShape(context, shape);
  }
  return canvas;
}

/** Encodes `scene` as a GIF if it has frames, otherwise as a JPEG. */
export async function renderScene(scene: Scene): Promise<Buffer> {
  if (!scene.frames) {
    return (await paintFrame(scene)).encode('jpeg', JPEG_QUALITY);
  }
  const encoder = new GifEncoder(SCENE_WIDTH, scene.height, {
    quality: GIF_SAMPLING_INTERVAL,
  });
  for (const shapes of scene.frames) {
    const frame = await paintFrame(scene, shapes);
    const delay =
      shapes === scene.frames.at(-1) ? LAST_FRAME_DELAY_MS : FRAME_DELAY_MS;
    encoder.addFrame(frame.data(), SCENE_WIDTH, scene.height, { delay });
  }
  return encoder.finish();
}
