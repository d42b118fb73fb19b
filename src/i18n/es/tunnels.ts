import type * as en from '../en/tunnels';

export const tunnels: typeof en.tunnels = {};

export const tunnelsErrors: typeof en.tunnelsErrors = {};
