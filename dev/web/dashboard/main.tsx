import { createRoot } from 'react-dom/client';
import './dashboard.css';
import { Inbox } from './Inbox';
import { PhonePanel } from './PhonePanel';

createRoot(document.getElementById('root')!).render(
  <main>
    <PhonePanel phoneName="left" />
    <PhonePanel phoneName="right" />
    <aside>
      <h1>KIKIR PREVIEW</h1>
      <p>
        Sign in as the sample accounts Ada and Deniz, one on each phone. Send a
        meme from one, and laugh at it on the other.
      </p>
      <Inbox />
    </aside>
  </main>,
);
