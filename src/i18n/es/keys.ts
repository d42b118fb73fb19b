import type * as en from '../en/keys';

export const keys: typeof en.keys = {};

export const keysErrors: typeof en.keysErrors = {
  keyNotFound: 'Esta clave ya no existe.',
  keyDamaged:
    'Esta clave está incompleta o dañada. Vuelve a copiar todo el archivo, con la primera y la última línea.',
};
