import type * as en from '../en/common';

export const common: typeof en.common = {};

export const commonErrors: typeof en.commonErrors = {
  unexpected: 'Algo salió mal: {{detail}}',
  storageWriteFailed:
    'No se pudo guardar en este dispositivo. Libera espacio y vuelve a intentarlo.',
};
