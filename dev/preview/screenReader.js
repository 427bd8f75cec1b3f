/** A browser cannot detect a screen reader. Set "screenReader" to "on" in sessionStorage. */
export const screenReader = {
  subscribe(listener) {
    listener(sessionStorage.getItem('screenReader') === 'on');
    return () => {};
  },

  announce(text) {
    console.info(`Screen reader: ${text}`);
  },

  focus(element) {
    element.focus();
  },
};
