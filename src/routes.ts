/** Metro fills this in with the files of app/. */
export const routes = require.context("../app");
