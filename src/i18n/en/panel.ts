export const panel = {};

export const panelErrors = {};
