import type * as en from '../en/tunnels';

export const tunnels: typeof en.tunnels = {
  add: 'Añadir túnel',
  edit: 'Editar túnel',
  delete: 'Eliminar túnel',
  deleteTitle: '¿Eliminar este túnel?',
  emptyTitle: 'Aún no hay túneles',
  emptyMessage:
    'Accede a una aplicación web u otro servicio del servidor desde un puerto de este dispositivo.',
  hint: 'Solo este dispositivo puede usar un túnel, y solo mientras Paguro esté en marcha.',
  localPort: 'Puerto local',
  localPortHint: 'En este dispositivo, de 1024 a 65535.',
  remoteHost: 'Servidor remoto',
  remoteHostHint:
    'Tal como lo ve el servidor SSH. localhost es ese mismo servidor.',
  remotePort: 'Puerto remoto',
  toggle: 'Túnel en el puerto {{port}}',
  openInBrowser: 'Abrir en el navegador',
  states: {
    closed: 'Detenido',
    connecting: 'Iniciando…',
    connected: 'En marcha',
    reconnecting: 'Reconectando…',
    failed: 'Esperando la conexión',
  },
};

export const tunnelsErrors: typeof en.tunnelsErrors = {
  tunnelPortInvalid: 'Escribe un puerto de 1024 a 65535.',
  tunnelPortTaken:
    'Otro túnel en marcha usa este puerto local. Detenlo o elige otro puerto.',
  tunnelPortBusy:
    'Otra aplicación de este dispositivo usa el puerto {{port}}. Elige otro puerto local.',
  tunnelListenFailed:
    'No se pudo abrir el puerto {{port}} en este dispositivo: {{detail}}',
};
