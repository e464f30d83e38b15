import { App } from '@kikir/mobile/src/App';
import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './device';
import { suppressClicksAfterDrags } from './dragClicks';
import './phone.css';

const phoneName = new URLSearchParams(location.search).get('phone') ?? 'left';
const configResponse = await fetch('/preview/config');
const { serverUrl } = (await configResponse.json()) as { serverUrl: string };

suppressClicksAfterDrags();
createRoot(document.getElementById('root')!).render(
  <App device={createBrowserDevice(phoneName)} serverUrl={serverUrl} />,
);
