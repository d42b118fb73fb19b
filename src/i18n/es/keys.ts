import type * as en from '../en/keys';

export const keys: typeof en.keys = {
  title: 'Claves SSH',
  emptyTitle: 'Aún no hay claves',
  emptyMessage:
    'Una clave te permite entrar sin contraseña. Genera una aquí o importa una que ya uses.',
  generate: 'Generar clave',
  generateDescription: 'Una clave Ed25519 nueva para este dispositivo',
  generateConfirm: 'Generar',
  import: 'Importar clave',
  importDescription: 'Pega una o elige su archivo',
  importConfirm: 'Importar',
  imported: 'Clave importada',
  defaultImportName: 'Clave importada',
  listTitle: 'En este dispositivo',
  listFooter:
    'Las claves privadas se quedan en el almacenamiento seguro de este dispositivo y nunca se sincronizan.',
  unused: 'Sin usar',
  hostCount_one: 'La usa {{count}} servidor',
  hostCount_other: 'La usan {{count}} servidores',
  usedBy: 'En uso en: {{names}}',
  privateKeyMissing: 'Falta la clave privada',
  privateKeyMissingMessage:
    'La clave privada ya no está en este dispositivo, así que no sirve para entrar. Vuelve a importarla, o elimínala y genera una nueva.',
  fingerprint: 'Huella',
  publicKey: 'Clave pública',
  publicKeyHint: 'Añade esta línea a ~/.ssh/authorized_keys en el servidor.',
  copyPublicKey: 'Copiar clave pública',
  copyPublicKeyOf: 'Copiar la clave pública de {{label}}',
  renameTitle: 'Renombrar clave',
  deleteTitle: '¿Eliminar «{{label}}»?',
  deleteMessage:
    'La clave privada se borra de este dispositivo. No se puede deshacer.',
  deleteMessageInUse:
    'Estos servidores la usan y pedirán otra clave: {{names}}. No se puede deshacer.',
  privateKey: 'Clave privada',
  privateKeyHint:
    'Ed25519, RSA o ECDSA, en formato OpenSSH, PEM, PKCS#8 o PuTTY.',
  paste: 'Pegar',
  chooseFile: 'Elegir archivo',
  passphrase: 'Frase de contraseña',
  passphraseHint:
    'Solo si la clave tiene una. La escribes una vez y no se guarda.',
  unlocking:
    'Desbloqueando la clave. Puede que Paguro no responda durante varios segundos.',
};

export const keysErrors: typeof en.keysErrors = {
  keyNotFound: 'Esta clave ya no existe.',
  keyDamaged:
    'Esta clave está incompleta o dañada. Vuelve a copiar todo el archivo, con la primera y la última línea.',
  keyTextRequired: 'Pega una clave privada o elige su archivo.',
  keyNameRequired: 'Escribe un nombre para la clave.',
  keyNeedsPassphrase:
    'Esta clave está protegida. Escribe su frase de contraseña.',
  keyWrongPassphrase:
    'Frase de contraseña incorrecta. Escribe la que protege esta clave, no la contraseña del servidor.',
  keyIsPublic:
    'Esto es una clave pública. Usa la privada: suele ser el archivo con el mismo nombre, sin .pub.',
  keyIsCertificate:
    'Esto es un certificado, no una clave privada. Usa el archivo de clave que lo acompaña.',
  keyIsPgp:
    'Esto es una clave PGP, no una clave SSH. Usa un archivo de ~/.ssh o genera una clave nueva.',
  keyIsSshCom:
    'Esta clave tiene el formato de SSH.com. Conviértela con «ssh-keygen -i -f ARCHIVO» e importa el resultado.',
  keyPuttyEncrypted:
    'Paguro no puede desbloquear claves de PuTTY de la versión 3. En PuTTYgen, elige Conversions y luego Export OpenSSH key, e importa ese archivo.',
  keyNeedsHardware:
    'Esta clave solo funciona con su llave de seguridad física, que Paguro no puede usar. Genera aquí una clave nueva.',
  keyTypeUnsupported:
    'Las claves de tipo {{algorithm}} no son compatibles. Usa una clave Ed25519, RSA o ECDSA, o genera una nueva.',
  keyCipherUnsupported:
    'Paguro no puede desbloquear esta clave ({{cipher}}, {{rounds}} rondas). Ejecuta «ssh-keygen -p -a 16 -Z aes256-ctr -f ARCHIVO» sobre una copia e impórtala.',
  keyNotRecognized:
    'Esto no es una clave privada. Una clave empieza por «-----BEGIN» o «PuTTY-User-Key-File», en un archivo de texto UTF-8.',
  keyTooLarge:
    'Ocupa más de 64 KB, demasiado para ser una clave. Usa el propio archivo de la clave, como id_ed25519.',
  keyAlreadyImported: 'Ya tienes esta clave, con el nombre «{{label}}».',
};
