/** Reloads the page when Metro reports a change to its bundle. */
export function reloadOnEdit(): void {
  const {src} = document.getElementById('bundle') as HTMLScriptElement;
  const socket = new WebSocket(`ws://${location.host}/hot`);
  socket.addEventListener('open', () =>
    socket.send(
      JSON.stringify({type: 'register-entrypoints', entryPoints: [src]}),
    ),
  );
  socket.addEventListener('message', event => {
    const {type, body} = JSON.parse(event.data);
    if (type === 'error') {
      console.error(body.message);
    } else if (
      type === 'update' &&
      !body.isInitialUpdate &&
      body.modified.length > 0
    ) {
      location.reload();
    }
  });
}
