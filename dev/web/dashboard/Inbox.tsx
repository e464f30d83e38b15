import { type ReactElement, useEffect, useState } from 'react';

interface InboxEntry {
  id: number;
  to: string;
  subject: string;
}

const POLL_INTERVAL_MS = 1_000;

export function Inbox(): ReactElement {
  // Null while the development server is unreachable.
  const [entries, setEntries] = useState<InboxEntry[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch('/preview/inbox')
        .then(response => response.json())
        .then(setEntries, () => setEntries(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <h2>MAIL INBOX</h2>
      {entries === null && (
        <p role="alert">The development server has stopped.</p>
      )}
      {entries?.length === 0 && (
        <p>Sign in with any address, and its code appears here.</p>
      )}
      <ul aria-label="Mail inbox">
        {entries?.map(({ id, to, subject }) => (
          <li key={id}>
            <strong>{subject}</strong>
            {to}
          </li>
        ))}
      </ul>
    </>
  );
}
