import type * as en from '../en/git';

export const git: typeof en.git = {};

export const gitErrors: typeof en.gitErrors = {};
