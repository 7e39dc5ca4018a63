import {useState} from 'react';
import demoLogins from '../demoLogins.json';
import {PhoneControls} from './controls/PhoneControls';
import {ServerControls} from './controls/ServerControls';
import type {Phone} from './previewWindow';

function DemoLogins() {
  return (
    <section>
      <h2>Demo logins</h2>
      {demoLogins.members.slice(0, 2).map(({email, role}) => (
        <p key={email}>
          <code>{email}</code> ({role})
        </p>
      ))}
      <p>
        Password: <code>{demoLogins.password}</code>
      </p>
    </section>
  );
}

/** The phone in its frame, beside the controls for its stand-ins and the server's faults. */
export function Workbench({serverUrl}: {serverUrl: string}) {
  const [phone, setPhone] = useState<Phone>();
  const [loadCount, setLoadCount] = useState(0);
  return (
    <main className="workbench">
      <iframe
        title="Phone"
        // A frame may not load the exact address of its parent.
        src={`${location.pathname}?`}
        onLoad={event => {
          setPhone(event.currentTarget.contentWindow?.phone);
          setLoadCount(count => count + 1);
        }}
      />
      <aside>
        <DemoLogins />
        {phone && <PhoneControls key={loadCount} phone={phone} />}
        <ServerControls serverUrl={serverUrl} />
      </aside>
    </main>
  );
}
