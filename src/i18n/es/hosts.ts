import type * as en from '../en/hosts';

export const hosts: typeof en.hosts = {};

export const hostsErrors: typeof en.hostsErrors = {
  hostNotFound: 'Este servidor se ha eliminado.',
  hostReadOnly:
    'El plan gratuito cubre los dos últimos servidores que usaste. Suscríbete para volver a usar este.',
  hostLimitReached:
    'El plan gratuito admite dos servidores. Suscríbete para añadir más.',
  groupNameInvalid: 'Escribe un nombre de hasta {{max}} caracteres.',
  groupNameDuplicate: 'Ya hay un grupo llamado «{{name}}».',
};
