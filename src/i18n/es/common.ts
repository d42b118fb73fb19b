import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'Paguro',
  back: 'Atrás',
  cancel: 'Cancelar',
  clear: 'Borrar',
  close: 'Cerrar',
  copied: 'Copiado',
  copy: 'Copiar',
  create: 'Crear',
  delete: 'Eliminar',
  discard: 'Descartar',
  dismiss: 'Cerrar aviso',
  dismissSheet: 'Cerrar panel',
  edit: 'Editar',
  hideText: 'Ocultar texto',
  showText: 'Mostrar texto',
  loading: 'Cargando…',
  more: 'Más',
  name: 'Nombre',
  none: 'Ninguno',
  notEncrypted: 'Sin cifrar',
  rename: 'Renombrar',
  retry: 'Reintentar',
  save: 'Guardar',
  search: 'Buscar',
  showingOptions: 'Se muestran {{visible}} de {{total}}',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que escribiste aquí no se ha guardado.',
  keepEditing: 'Seguir editando',
  startFailed: 'Paguro no pudo abrir sus datos',
  browser: {
    page: 'Página web',
    reload: 'Recargar',
    openExternally: 'Abrir en el navegador del sistema',
    failed: 'La página no se cargó: {{detail}}',
  },
};

export const commonErrors: typeof en.commonErrors = {
  unexpected: 'Algo salió mal: {{detail}}',
  storageWriteFailed:
    'No se pudo guardar en este dispositivo. Libera espacio y vuelve a intentarlo.',
  hostnameRequired: 'Escribe un nombre de servidor o una dirección IP.',
  hostnameInvalid:
    'No es un nombre de servidor ni una dirección IP. Debe parecerse a example.com o 192.0.2.10.',
  portInvalid: 'Escribe un puerto entre 1 y 65535.',
};
