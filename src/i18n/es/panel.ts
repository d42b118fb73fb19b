import type * as en from '../en/panel';

export const panel: typeof en.panel = {};

export const panelErrors: typeof en.panelErrors = {};
