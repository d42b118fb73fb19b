import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  title: 'Sincronización',
  account: 'Cuenta de sincronización',
  open: 'Abrir',
  explanation:
    'Los servidores, grupos, ajustes, fragmentos y el agente de cada servidor se cifran en este dispositivo antes de enviarse. Las contraseñas y las claves nunca se sincronizan.',
  unavailableMessage:
    'Esta versión de Paguro no tiene servicio de sincronización. Todo lo demás funciona y tus datos se quedan en este dispositivo.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar la sesión de sincronización?',
  signOutMessage:
    'Todo se queda en este dispositivo. Los cambios sin enviar esperan a que vuelvas a iniciar sesión en esta cuenta.',
  enable: 'Sincronizar este dispositivo',
  encryption: 'Cifrado',
  passphrase: 'Frase de cifrado',
  confirmPassphrase: 'Repite la frase',
  forgotPassphrase: 'Olvidé la frase',
  passphraseModes: {
    create: {
      message:
        'Elige una frase para cifrar tus datos. La escribirás una vez en cada dispositivo. Nadie puede recuperarla por ti.',
      submit: 'Empezar a sincronizar',
    },
    unlock: {
      message: 'Escribe la frase de cifrado que elegiste para esta cuenta.',
      submit: 'Empezar a sincronizar',
    },
    unlockAfterReset: {
      message:
        'La sincronización se restableció en otro dispositivo. Escribe la nueva frase. No se ha perdido nada de este dispositivo.',
      submit: 'Empezar a sincronizar',
    },
    reset: {
      message:
        'Al restablecer se borran los datos sincronizados y se sube lo que hay en este dispositivo, con una frase nueva. Tus otros dispositivos conservan sus datos y te la pedirán.',
      submit: 'Restablecer los datos',
    },
  },
  phases: {
    unavailable: 'Sincronización no disponible',
    signedOut: 'Sesión no iniciada',
    needsPro: 'La sincronización requiere Pro',
    off: 'Sincronización desactivada',
    signInAgain: 'Sincronización detenida. Vuelve a iniciar sesión.',
    failed: 'Sincronización detenida',
    connecting: 'Conectando…',
    needsNewPassphrase: 'Falta una frase de cifrado',
    needsPassphrase: 'Falta tu frase de cifrado',
    passphraseChanged: 'Falta la nueva frase de cifrado',
    syncing: 'Sincronizando…',
    synced: 'Al día',
    paused: 'Sincronización en pausa',
  },
  pendingCount_one: '{{count}} cambio en espera',
  pendingCount_other: '{{count}} cambios en espera',
  newerVersionCount_one:
    '{{count}} elemento viene de un Paguro más reciente. Actualiza la app para recibirlo.',
  newerVersionCount_other:
    '{{count}} elementos vienen de un Paguro más reciente. Actualiza la app para recibirlos.',
  oversizedCount_one:
    '{{count}} elemento es demasiado grande para sincronizarlo y se queda en este dispositivo.',
  oversizedCount_other:
    '{{count}} elementos son demasiado grandes para sincronizarlos y se quedan en este dispositivo.',
  foreignCount_one:
    '{{count}} elemento de este dispositivo es de otra cuenta y no se sincroniza con esta.',
  foreignCount_other:
    '{{count}} elementos de este dispositivo son de otra cuenta y no se sincronizan con esta.',
  adopt: 'Añadir a esta cuenta',
};

export const syncErrors: typeof en.syncErrors = {
  syncEmailInvalid: 'Escribe un correo como ana@example.com.',
  syncPasswordRequired: 'Escribe una contraseña.',
  syncEmailInUse: 'Este correo ya tiene una cuenta. Inicia sesión.',
  syncWrongCredentials: 'El correo o la contraseña no son correctos.',
  syncWeakPassword: 'Elige una contraseña de al menos 6 caracteres.',
  syncUnreachable:
    'No se pudo contactar con el servicio de sincronización. Comprueba tu conexión y vuelve a intentarlo.',
  syncRefused: 'El servicio de sincronización lo rechazó: {{detail}}',
  syncWrongPassphrase: 'La frase no es correcta. No se ha cambiado nada.',
  syncPassphraseTooShort: 'Usa al menos 8 caracteres.',
  syncPassphraseMismatch: 'Las dos frases no coinciden.',
  syncPassphraseConflict:
    'Otro dispositivo acaba de elegir una frase. Escribe esa.',
  syncKeyDocumentUnreadable:
    'Esta versión no puede leer los datos de la cuenta. Actualiza Paguro o restablece la sincronización en «Olvidé la frase».',
};
