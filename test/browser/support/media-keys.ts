/**
 * Runs in the page, and uses nothing from outside itself. A page cannot press a media key, so the
 * handlers are noted on their way to the real session. Returns them by action.
 */
export function noteMediaHandlers() {
  const session = globalThis.navigator.mediaSession;
  const handlers = {};
  const setActionHandler = session.setActionHandler.bind(session);
  session.setActionHandler = (action, handler) => {
    handlers[action] = handler;
    setActionHandler(action, handler);
  };
  return handlers;
}
