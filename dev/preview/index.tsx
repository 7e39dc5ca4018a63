import {createRoot} from 'react-dom/client';
import {reloadOnEdit} from './reloadOnEdit';
import {startPhone} from './startPhone';
import {Workbench} from './Workbench';

const MIN_WORKBENCH_WIDTH = 860;

const rootElement = document.getElementById('root')!;
const serverUrl = document.documentElement.dataset.serverUrl!;

// The workbench loads this page again in a phone-sized frame, where it takes the other branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  createRoot(rootElement).render(<Workbench serverUrl={serverUrl} />);
} else {
  startPhone(rootElement, serverUrl);
  if (__DEV__) {
    reloadOnEdit();
  }
}
