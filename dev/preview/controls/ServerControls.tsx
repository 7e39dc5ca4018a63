import {useEffect, useState} from 'react';
import {type Faults, fetchFaults, setFaults} from '../../serverControls';
import {Select, Toggle} from './inputs';

const DELAYS = {None: 0, '1 s': 1000, '5 s': 5000, '20 s (timeout)': 20_000};
const REFUSALS = {
  No: null,
  '401 Unauthorized': 401,
  '409 Conflict': 409,
  '422 Invalid': 422,
  '429 Rate limit': 429,
  '500 Error': 500,
  '503 Unavailable': 503,
};

export function ServerControls({serverUrl}: {serverUrl: string}) {
  const [currentFaults, setCurrentFaults] = useState<Faults>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    fetchFaults(serverUrl).then(setCurrentFaults, () => setHasFailed(true));
  }, [serverUrl]);

  function changeFaults(changes: Partial<Faults>) {
    const faults = {...currentFaults!, ...changes};
    setCurrentFaults(faults);
    setFaults(serverUrl, faults).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }

  return (
    <section>
      <h2>Server faults</h2>
      {hasFailed && <p role="alert">{serverUrl} does not answer.</p>}
      {currentFaults && (
        <>
          <Select
            label="Delay"
            options={DELAYS}
            initialValue={currentFaults.delayMs}
            onChange={delayMs => changeFaults({delayMs})}
          />
          <Select
            label="Refuse writes"
            options={REFUSALS}
            initialValue={currentFaults.refusalStatus}
            onChange={refusalStatus => changeFaults({refusalStatus})}
          />
          <Toggle
            label="Offline"
            initialValue={currentFaults.isOffline}
            onChange={isOffline => changeFaults({isOffline})}
          />
          <Toggle
            label="Lose responses after commit"
            initialValue={currentFaults.isResponseLost}
            onChange={isResponseLost => changeFaults({isResponseLost})}
          />
        </>
      )}
    </section>
  );
}
