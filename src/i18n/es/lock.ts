import type * as en from '../en/lock';

export const lock: typeof en.lock = {
  title: 'Paguro está bloqueado',
  message: 'Usa tu cara, tu huella o el código del dispositivo.',
  unlock: 'Desbloquear',
  unlockReason: 'Desbloquear Paguro',
  usePasscode: 'Introducir código',
  setting: {
    label: 'Bloqueo biométrico',
    description: 'Al abrir y tras un minuto fuera',
    confirmTitle: '¿Activar el bloqueo?',
    confirmMessage:
      'Tus contraseñas y claves guardadas dependerán del código de este dispositivo. Puedes cambiar el código o añadir una huella, pero si quitas el código se perderán. Para conservarlas, desactiva el bloqueo antes de quitarlo.',
    confirm: 'Activar',
    enableReason: 'Activar el bloqueo',
    disableReason: 'Desactivar el bloqueo',
  },
  reset: {
    start: 'Restablecer el bloqueo',
    title: '¿Restablecer el bloqueo?',
    message:
      'Se borrarán todas las contraseñas, claves privadas y claves de API guardadas, y se desactivará el bloqueo. Tus servidores, chats y borradores se conservan.',
    confirm: 'Borrar y continuar',
  },
  companion: 'Cangrejo ermitaño',
  crash: {
    title: 'Esta pantalla dejó de funcionar',
    message:
      'Tus sesiones siguen abiertas y tus datos guardados están a salvo.',
    action: 'Volver a Servidores',
  },
};

export const lockErrors: typeof en.lockErrors = {
  lockCancelled: 'Se canceló la autenticación.',
  lockNeedsPasscode:
    'Configura un código en los ajustes del dispositivo y después activa el bloqueo.',
  lockKeyUnavailable:
    'El dispositivo no dio acceso a tus contraseñas y claves guardadas. Inténtalo de nuevo. Si quitaste el código del dispositivo, restablece el bloqueo.',
  secretUnreadable:
    'Ya no se puede leer una contraseña o clave guardada. Escríbela o impórtala de nuevo.',
  pickedImageUnsupported:
    'Este formato de imagen no es compatible. Elige una foto o una captura de pantalla.',
};
