/** The portal serves the web app itself. */
export const apiOrigin = window.location.origin;
