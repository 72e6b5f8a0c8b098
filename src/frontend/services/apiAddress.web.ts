/** The web app is served by the API's own server. */
export const apiAddress: string = window.location.origin;
