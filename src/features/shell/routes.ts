export const PUSHED_ROUTES = ['last-night', 'reports', 'report/[id]', 'settings'];
/** Pushed routes with a slider or a chart that is dragged horizontally. */
export const DRAGGABLE_ROUTES = ['recipe/[id]', 'night/[id]'];
export const SHEET_ROUTES = ['sound', 'alarm', 'readiness', 'privacy'];
export const MODAL_ROUTES = [...SHEET_ROUTES, 'paywall', 'ringing'];
