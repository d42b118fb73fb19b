import type * as en from '../en/sessions';

export const sessions: typeof en.sessions = {
  title: 'Sesiones abiertas',
  sidebar: 'Barra lateral',
  emptyTitle: 'No hay nada abierto',
  emptyMessage:
    'Aquí aparecen las terminales, las tareas de los agentes, los archivos abiertos y los túneles.',
  chooseHost: 'Elegir un servidor',
  deletedHost: 'Servidor eliminado',
  name: '{{kind}} en {{host}}',
  close: 'Cerrar {{session}}',
  newOutput: 'Salida nueva',
  kinds: {
    terminal: 'Terminal',
    files: 'Archivos',
    editor: 'Editor',
    tunnel: 'Túnel',
    agent: 'Agente',
  },
  headings: {
    terminal: 'Terminales',
    files: 'Archivos',
    editor: 'Editor',
    tunnel: 'Túneles',
    agent: 'Agentes',
  },
  states: {
    closed: 'Sin conexión',
    connecting: 'Conectando',
    connected: 'Conectado',
    reconnecting: 'Reconectando',
    failed: 'Error',
    detached: 'Activo en el servidor',
    working: 'Trabajando',
    needsInput: 'Te necesita',
    unread: 'Terminado, sin leer',
    unsaved: 'Sin guardar',
  },
};
