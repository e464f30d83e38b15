import { Router } from 'express';
import { type HttpStandIn, startHttpStandIn } from './httpStandIn';

type ImageLoader = () => Buffer | Promise<Buffer>;

export interface ImageServer extends HttpStandIn {
  /** Returns the URL of the image. */
  addImage(fileName: string, loadImage: ImageLoader): string;
}

/** Stands in for the image hosts that posts link to. */
export async function startImageServer(): Promise<ImageServer> {
  const loadersByFileName = new Map<string, ImageLoader>();
  const standIn = await startHttpStandIn(
    Router().get('/:fileName', async ({ params: { fileName } }, response) => {
      const loadImage = loadersByFileName.get(fileName);
      if (loadImage) {
        response.type(fileName).end(await loadImage());
      } else {
        response.sendStatus(404);
      }
    }),
  );
  return {
    ...standIn,
    addImage(fileName, loadImage) {
      loadersByFileName.set(fileName, loadImage);
      return `${standIn.url}/${fileName}`;
    },
  };
}
