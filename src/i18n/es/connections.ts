import type * as en from '../en/connections';

export const connections: typeof en.connections = {
  connecting: 'Conectando…',
  reconnecting:
    'Conexión perdida. Reconectando, intento {{attempt}} de {{total}}…',
  connect: 'Conectar',
  serverMessage: 'Mensaje del servidor',
  unknownKey: {
    title: '¿Confiar en este servidor?',
    message:
      'Es la primera conexión desde este dispositivo. Comprueba que la huella coincide con la del servidor.',
    key: 'Clave del servidor',
    hint: 'Para compararla, ejecuta esto en el servidor',
    trust: 'Confiar',
  },
  changedKey: {
    title: 'La clave del servidor ha cambiado',
    warning:
      'Esta no es la clave en la que confiaste. Alguien podría estar interceptando la conexión. Reemplázala solo si sabes que la clave del servidor se cambió.',
    trustedKey: 'Clave de confianza',
    newKey: 'Clave nueva',
    confirmationWord: 'reemplazar',
    confirmationLabel: 'Escribe «{{word}}» para confirmar',
    replace: 'Reemplazar',
  },
  password: {
    title: 'Escribe tu contraseña',
    label: 'Contraseña',
    rejected: 'Contraseña o usuario incorrectos. Inténtalo de nuevo.',
    unencrypted:
      'FTP no está cifrado. Cualquiera en la red puede leer esta contraseña.',
    save: 'Guardar en este dispositivo',
  },
  changedEndpoint: {
    title: '¿Enviar la contraseña guardada?',
    message:
      'La dirección o el protocolo de este servidor se cambió fuera de este dispositivo. Envía la contraseña solo si lo esperabas.',
    savedFor: 'Guardada para',
    current: 'Ahora se conecta a',
    send: 'Enviar',
    enterAnother: 'Escribir otra contraseña',
  },
  missingKey: {
    title: 'Elige una clave',
    message:
      'La clave de este servidor no está en este dispositivo. Las claves nunca se sincronizan.',
    lost: 'Esa clave ya no está en el almacenamiento seguro. Vuelve a importarla o elige otra.',
    remember: 'Recordar para este servidor',
  },
  challenge: {
    title: 'Verifica tu acceso',
    answer: 'Respuesta',
    rejected: 'El servidor no lo aceptó. Inténtalo de nuevo.',
    submit: 'Continuar',
  },
  webApproval: {
    title: 'Esperando al servidor',
    waiting:
      'Si el servidor te pide abrir un enlace, el inicio de sesión continúa cuando lo apruebes allí.',
  },
};

export const connectionsErrors: typeof en.connectionsErrors = {
  unknownHostname:
    'No se encontró {{address}}. Revisa cómo está escrito el nombre, o tu VPN si es un nombre privado.',
  connectionRefused:
    '{{address}} rechazó la conexión. Revisa el puerto y que el servicio esté en marcha.',
  connectionTimedOut:
    'Se agotó el tiempo de conexión con {{address}}. Revisa la dirección, tu red y el cortafuegos del servidor.',
  hostUnreachable:
    'No se puede llegar a {{address}} desde esta red. Revisa la dirección, tu wifi o tu VPN.',
  deviceOffline:
    'Este dispositivo no tiene conexión. Paguro se conectará cuando vuelva la red.',
  connectionFailed:
    'No se pudo conectar con {{address}}. Comprueba tu red e inténtalo de nuevo. ({{detail}})',
  connectionLost: 'Se perdió la conexión. Inténtalo de nuevo cuando vuelva.',
  connectionClosed:
    'La conexión está cerrada. Vuelve a conectarte para continuar.',
  notAnSshServer:
    '{{address}} respondió, pero no es un servidor SSH. Revisa el puerto y el protocolo.',
  noCommonAlgorithm:
    '{{address}} no ofrece ningún cifrado compatible con Paguro. Actualiza su configuración SSH. ({{detail}})',
  sshProtocolError: 'Falló el inicio de sesión SSH en {{address}}: {{detail}}',
  loginInterrupted:
    'La conexión con {{address}} se cortó antes de iniciar sesión. Inténtalo de nuevo.',
  loginCancelled: 'Se canceló el inicio de sesión.',
  loginNeedsInput:
    'Este servidor necesita una respuesta tuya para iniciar sesión.',
  loginRejected:
    '{{address}} rechazó el inicio de sesión de {{username}}. Revisa el usuario, la contraseña y el código.',
  wrongPassword:
    'Contraseña incorrecta para {{username}} en {{address}}. Revisa el usuario y la contraseña.',
  passwordExpired:
    'La contraseña de {{username}} ha caducado. Cámbiala en el servidor e inténtalo de nuevo.',
  keyRejected:
    '{{address}} no aceptó la clave de {{username}}. Añade su clave pública a ~/.ssh/authorized_keys en el servidor.',
  keyMissing:
    'La clave de {{address}} no está en este dispositivo. Impórtala en Ajustes, en Claves SSH, o reintenta y elige otra.',
  serverRequiresKey:
    '{{address}} exige una clave SSH. Edita el servidor y elige una.',
  hostKeyNotTrusted:
    'No confiaste en la clave de {{address}}, así que no se intentó iniciar sesión.',
  hostKeyChanged:
    'La clave de {{address}} ha cambiado. La conexión queda bloqueada hasta que la reemplaces.',
  jumpHostMissing:
    'El servidor de salto de {{name}} se eliminó o ya no usa SSH. Edita {{name}} y elige otro.',
  jumpHostCycle:
    'Los servidores de salto forman un bucle. Edita {{name}} y cambia su servidor de salto.',
  forwardingProhibited:
    'El servidor SSH no permite reenviar a {{address}}. Revisa AllowTcpForwarding y PermitOpen en su configuración.',
  hostNeedsSsh: 'Esto necesita SSH y el servidor usa FTP.',
  channelRefused:
    'El servidor no permite más sesiones. Cierra una e inténtalo de nuevo.',
  sessionRequestRefused:
    'El servidor no permite este tipo de sesión con tu cuenta. ({{detail}})',
  commandNotStarted:
    'Esta cuenta no puede ejecutar comandos en el servidor. {{detail}}',
  commandTooLong:
    'Es demasiado largo para enviarlo al servidor. Acórtalo e inténtalo de nuevo.',
  commandHasNullByte:
    'El texto contiene un carácter nulo. Quítalo e inténtalo de nuevo.',
  commandOutputTooLarge:
    'La respuesta del servidor supera los {{limit}} MB. Usa la terminal para esto.',
  commandCancelled: 'Se canceló el comando.',
};
