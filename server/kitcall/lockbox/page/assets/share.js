import {fetchDocument, ShareError} from './document.js';
import {locale, messages} from './messages.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const downloadLink = document.getElementById('download');
const retryButton = document.getElementById('retry');

function setText(id, text) {
  document.getElementById(id).textContent = text;
}

function showState(state, [heading, explanation]) {
  document.body.dataset.state = state;
  document.title = `${heading} · Kitcall`;
  setText('heading', heading);
  setText('explanation', explanation);
}

function formatSize(byteCount) {
  const [unit, value] =
    byteCount < MEGABYTE
      ? ['kilobyte', Math.ceil(byteCount / KILOBYTE)]
      : ['megabyte', byteCount / MEGABYTE];
  return value.toLocaleString(locale, {
    style: 'unit',
    unit,
    maximumFractionDigits: 1,
  });
}

function showDocument({
  title,
  workspaceName,
  fileName,
  byteCount,
  expiresAt,
  content,
}) {
  setText('file-name', fileName);
  setText('file-size', formatSize(byteCount));
  setText(
    'expiry',
    new Date(expiresAt).toLocaleString(locale, {
      dateStyle: 'medium',
      timeStyle: 'short',
    }),
  );
  // This type makes the browser save the file, so an HTML or SVG document never runs on this origin.
  downloadLink.href = URL.createObjectURL(
    new Blob([content], {type: 'application/octet-stream'}),
  );
  downloadLink.download = fileName;
  showState('ready', [title, messages.sharedBy(workspaceName)]);
}

async function openLink() {
  retryButton.hidden = true;
  showState('loading', messages.loading);
  try {
    showDocument(await fetchDocument(location.hash.slice(1)));
  } catch (error) {
    const reason = error instanceof ShareError ? error.reason : 'unreachable';
    showState(reason === 'expired' ? 'expired' : 'failed', messages[reason]);
    retryButton.hidden = reason !== 'unreachable';
  }
}

document.documentElement.lang = locale;
for (const element of document.querySelectorAll('[data-message]')) {
  element.textContent = messages[element.dataset.message];
}
retryButton.addEventListener('click', openLink);
// Opening another link in this tab changes only the fragment.
window.addEventListener('hashchange', () => location.reload());
openLink();
