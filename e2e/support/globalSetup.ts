import { startStack } from './stack';

/** All browser tests share one server, so each creates its own users. */
export default async function setUpStack() {
  const { environment, previewUrl, stop } = await startStack();
  process.env.KIKIR_STACK = JSON.stringify({ environment, previewUrl });
  return stop;
}
