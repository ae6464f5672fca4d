import { useEffect, useState } from 'react';
import { INBOX_URL, listEmailedCodes, type EmailedCode } from './panelRequests';

const POLL_INTERVAL_MS = 1000;

export function InboxSection() {
  const [{ latest, isUnreachable }, setInbox] = useState<{ latest?: EmailedCode; isUnreachable?: boolean }>({});

  useEffect(() => {
    const timer = setInterval(() => {
      listEmailedCodes().then(
        (codes) => setInbox({ latest: codes.at(-1) }),
        () => setInbox({ isUnreachable: true }),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <div className="panel-row">
        <h2>Latest emailed code</h2>
        <a href={INBOX_URL} target="_blank" rel="noreferrer">
          Open inbox
        </a>
      </div>
      {latest ? (
        <div className="panel-row">
          <output>{latest.code}</output>
          <p>{latest.email}</p>
        </div>
      ) : (
        <p>{isUnreachable ? 'The inbox is not running.' : 'No code has been sent yet.'}</p>
      )}
    </section>
  );
}
