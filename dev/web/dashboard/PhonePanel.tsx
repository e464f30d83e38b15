import { type ReactElement, useRef, useState } from 'react';
import { SAMPLE_ACCOUNTS } from '../../src/sampleAccounts/accounts';
import { isSwitchedOffline } from '../device/connectivity';
import {
  CREDENTIALS_KEY,
  getStorageKey,
  OFFLINE_KEY,
} from '../device/phoneStorage';

interface PhonePanelProps {
  phoneName: string;
}

export function PhonePanel({ phoneName }: PhonePanelProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [errorMessage, setErrorMessage] = useState('');
  const phoneUrl = `/phone.html?phone=${phoneName}`;

  async function signInAs(email: string): Promise<void> {
    const response = await fetch(`/preview/sessions/${email}`, {
      method: 'POST',
    });
    const body = await response.text();
    setErrorMessage(response.ok ? '' : body);
    if (response.ok) {
      localStorage.setItem(getStorageKey(phoneName, CREDENTIALS_KEY), body);
      frameRef.current?.contentWindow?.location.reload();
    }
  }

  return (
    <section aria-label={`${phoneName} phone`}>
      <div className="controls" role="group" aria-label="Sample logins">
        {Object.values(SAMPLE_ACCOUNTS).map(({ email, label, description }) => (
          <button
            key={email}
            title={description}
            onClick={() => void signInAs(email)}
          >
            {label}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <iframe ref={frameRef} title={`${phoneName} phone`} src={phoneUrl} />
      <div className="controls">
        <label>
          <input
            type="checkbox"
            defaultChecked={isSwitchedOffline(phoneName)}
            onChange={event =>
              localStorage.setItem(
                getStorageKey(phoneName, OFFLINE_KEY),
                String(event.target.checked),
              )
            }
          />
          Offline
        </label>
        <a href={phoneUrl}>Open alone</a>
      </div>
    </section>
  );
}
