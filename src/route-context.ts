/** `require.context` exists only under Metro, so Jest replaces this module. */
export const routeContext = require.context('./app', true, /\.tsx$/);
