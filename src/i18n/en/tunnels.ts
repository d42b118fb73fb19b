export const tunnels = {};

export const tunnelsErrors = {};
