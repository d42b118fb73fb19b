import type * as en from '../en/databases';

export const databases: typeof en.databases = {
  add: 'Añadir conexión',
  edit: 'Editar conexión',
  editNamed: 'Editar {{name}}',
  delete: 'Eliminar conexión',
  deleteTitle: '¿Eliminar esta conexión?',
  deleteMessage:
    'Su contraseña y su consulta se borran de este dispositivo. La base de datos no cambia.',
  emptyTitle: 'Aún no hay bases de datos',
  emptyMessage:
    'Consulta PostgreSQL, MySQL o MariaDB a través de este servidor.',
  engine: 'Motor',
  engines: { postgres: 'PostgreSQL', mysql: 'MySQL' },
  hostname: 'Servidor',
  tunnelHostnameHint:
    'Tal como lo ve el servidor SSH. 127.0.0.1 es ese mismo servidor.',
  directHostnameHint: 'Tal como lo ve este dispositivo.',
  port: 'Puerto',
  database: 'Base de datos',
  username: 'Usuario',
  password: 'Contraseña',
  savedPasswordHint: 'Déjala vacía para conservar la contraseña guardada.',
  viaTunnel: 'Conectar por SSH',
  tunnelHint: 'Va cifrado desde este dispositivo hasta el servidor SSH.',
  directHint:
    'Sin cifrar: otras personas de la red pueden leer tus consultas y resultados, y podrían obtener tu contraseña.',
  query: 'Consulta',
  run: 'Ejecutar',
  idleTitle: 'Ejecuta una consulta',
  idleMessage: 'Aquí aparecen sus primeras {{count}} filas.',
  activities: {
    connecting: 'Conectando con la base de datos…',
    running: 'Ejecutando…',
    cancelling: 'Cancelando…',
  },
  results: 'Resultados',
  result: 'Resultado {{number}} de {{total}}',
  rows: 'Filas',
  row: 'Fila {{number}}',
  copyValue: 'Copiar {{name}}',
  partialRun_one: 'Se ejecutó {{count}} sentencia anterior.',
  partialRun_other: 'Se ejecutaron {{count}} sentencias anteriores.',
  rowCount_one: '{{count}} fila',
  rowCount_other: '{{count}} filas',
  affectedRowCount_one: '{{count}} fila afectada',
  affectedRowCount_other: '{{count}} filas afectadas',
  succeeded: '{{command}} se completó',
  noTransaction:
    '{{command}} no cambió nada: no había una transacción abierta.',
  truncated: 'Truncado: solo se muestran las primeras {{count}} filas.',
  clipped: 'Los valores de más de {{limit}} caracteres aparecen recortados.',
  inTransaction:
    'Hay una transacción abierta. Termínala con COMMIT o ROLLBACK.',
  leaveTransaction: 'Hay una transacción abierta. Si sales, se revierte.',
  lostState: {
    session:
      'La conexión con la base de datos terminó. La próxima consulta abre una sesión nueva, sin tus tablas temporales ni tus ajustes.',
    transaction:
      'La conexión con la base de datos terminó durante una transacción. Lo que no se confirmó se revierte.',
  },
};

export const databasesErrors: typeof en.databasesErrors = {
  draftTextTooLong:
    'Este texto supera los {{limit}} caracteres, así que no se puede guardar ni enviar. Acórtalo o usa la terminal.',
  databaseUsernameRequired: 'Escribe el usuario de la base de datos.',
  databasePasswordRequired:
    'Esta base de datos pide una contraseña. Edita la conexión y escríbela.',
  databaseLoginRefused: 'La base de datos rechazó el acceso.\n{{detail}}',
  databaseAccessDenied:
    'La base de datos rechazó el acceso. Revisa el usuario y la contraseña. Si son correctos, puede que la cuenta exija TLS, y Paguro no admite TLS en bases de datos.\n{{detail}}',
  databaseRequiresTls:
    '{{address}} no permite este acceso sin TLS, y Paguro no admite TLS en bases de datos. Permítelo desde el servidor SSH y conecta por SSH.\n{{detail}}',
  databaseHandshakeFailed:
    'No se pudo acceder a {{address}}. Revisa el motor y el puerto. ({{detail}})',
  queryRefused: '{{detail}}',
  queryCancelled: 'Se canceló la consulta.',
  queryOutcomeUnknown:
    'La conexión terminó antes de que la base de datos respondiera, así que no se sabe si la última sentencia se ejecutó. Revisa tus datos antes de repetirla.',
};
