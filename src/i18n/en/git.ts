export const git = {};

export const gitErrors = {};
