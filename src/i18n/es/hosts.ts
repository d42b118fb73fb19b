import type * as en from '../en/hosts';

export const hosts: typeof en.hosts = {
  title: 'Servidores',
  addHost: 'Añadir servidor',
  editHost: 'Editar servidor',
  search: 'Buscar servidores',
  activeOnly: 'Solo activos',
  pinned: 'Fijados',
  ungrouped: 'Sin grupo',
  pin: 'Fijar',
  unpin: 'Dejar de fijar',
  readOnly: 'Solo lectura',
  disconnect: 'Desconectar',
  emptyTitle: 'Añade tu primer servidor',
  emptyMessage:
    'Conéctate por SSH, SFTP o FTP. Tus contraseñas y claves se quedan en este dispositivo.',
  emptyGroupTitle: 'Este grupo está vacío',
  emptyGroupMessage: 'Añade un servidor aquí, o edita uno y elige este grupo.',
  noMatchTitle: 'Ningún servidor coincide',
  noMatchMessage: 'Busca por nombre, servidor, usuario o grupo.',
  noActiveMessage: 'Solo se muestran los servidores con una conexión abierta.',
  clearFilters: 'Quitar filtros',
  deleteHost: 'Eliminar servidor',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage:
    'Se cerrarán sus sesiones y se borrarán su contraseña guardada, sus chats, sus túneles y sus conexiones a bases de datos.',
  deleteSyncWarning: 'También se eliminará en tus dispositivos sincronizados.',
  deleteJumpWarning: 'Es el servidor de salto de: {{names}}.',
  states: {
    closed: 'Desconectado',
    connecting: 'Conectando',
    connected: 'Conectado',
    reconnecting: 'Reconectando',
    failed: 'Error de conexión',
  },
  tools: {
    panel: 'Panel del servidor',
    search: 'Buscar en el proyecto',
    git: 'Git',
    tunnels: 'Túneles',
    databases: 'Bases de datos',
  },
  unreadable: {
    summary_one:
      'No se pudo leer {{count}} elemento guardado. Se ha conservado.',
    summary_other:
      'No se pudieron leer {{count}} elementos guardados. Se han conservado.',
    details: 'Detalles',
    title: 'Elementos que no se pudieron leer',
    message:
      'Paguro los deja intactos en este dispositivo. Todo lo demás funciona como siempre.',
    newerVersion:
      'Lo guardó una versión más reciente. Actualiza Paguro para abrirlo.',
    invalid: 'Sus datos están dañados.',
  },
  groups: {
    title: 'Grupos',
    new: 'Nuevo grupo',
    name: 'Nombre del grupo',
    renameTitle: 'Renombrar grupo',
    rename: 'Renombrar {{name}}',
    moveUp: 'Subir {{name}}',
    moveDown: 'Bajar {{name}}',
    delete: 'Eliminar {{name}}',
    deleteMessage: 'Sus servidores se conservan, sin grupo.',
    hint: 'Toca un grupo para renombrarlo.',
    hostCount_one: '{{count}} servidor',
    hostCount_other: '{{count}} servidores',
    emptyTitle: 'Aún no hay grupos',
    emptyMessage: 'Ordena tus servidores por cliente, proyecto o entorno.',
  },
  editor: {
    serverSection: 'Servidor',
    loginSection: 'Acceso',
    optionsSection: 'Opciones',
    optional: 'Opcional',
    host: 'Dirección',
    hostHint: 'Puedes pegar usuario@servidor:puerto, un comando ssh o una URL.',
    protocol: 'Protocolo',
    port: 'Puerto',
    ftpWarning:
      'FTP no va cifrado: otros en la red pueden leer tu contraseña y tus archivos.',
    username: 'Usuario',
    authMethod: 'Acceder con',
    password: 'Contraseña',
    key: 'Clave',
    passwordHint: 'Déjala vacía para que se te pida al conectar.',
    savedPasswordHint:
      'Guardada en este dispositivo. Escribe otra para sustituirla.',
    forgetPassword: 'Quitar de este dispositivo',
    forgetPasswordTitle: '¿Olvidar la contraseña guardada?',
    forgetPasswordMessage: 'Se te pedirá al conectar.',
    forget: 'Olvidar',
    sshKey: 'Clave SSH',
    missingKey: 'No está en este dispositivo',
    chooseKey: 'Elige una clave',
    generateKey: 'Generar una clave',
    generatedKeyLabel: 'Clave de Paguro {{number}}',
    importKey: 'Importar una clave',
    keyHint:
      'Su clave pública debe estar en ~/.ssh/authorized_keys en el servidor.',
    copyPublicKey: 'Copiar clave pública',
    group: 'Grupo',
    defaultDirectory: 'Directorio predeterminado',
    jumpHost: 'Servidor de salto',
    jumpHostHint: 'Para un servidor al que se llega a través de un bastión.',
    chooseJumpHost:
      'Dirección completada. Elige su servidor de salto en Opciones.',
    keepShell: 'Mantener la shell activa',
    keepShellHint:
      'Si se corta la conexión o se cierra la app, vuelves a la misma shell. El servidor necesita tmux.',
  },
};

export const hostsErrors: typeof en.hostsErrors = {
  hostNotFound: 'Este servidor se ha eliminado.',
  hostReadOnly:
    'El plan gratuito cubre los dos últimos servidores que usaste. Suscríbete para volver a usar este.',
  hostLimitReached:
    'El plan gratuito admite dos servidores. Suscríbete para añadir más.',
  hostUsernameRequired: 'Escribe el usuario con el que accedes.',
  hostKeyRequired: 'Elige, genera o importa una clave.',
  hostFieldTooLong: 'Usa como máximo 253 caracteres.',
  hostDefaultPathTooLong: 'Usa como máximo 1024 caracteres.',
  groupNameInvalid: 'Escribe un nombre de hasta {{max}} caracteres.',
  groupNameDuplicate: 'Ya hay un grupo llamado «{{name}}».',
};
