import type * as en from '../en/shells';

export const shells: typeof en.shells = {
  divider: 'Shell nueva · {{time}}',
  keepRunning: 'Mantener la shell activa',
  notices: {
    offerKeepRunning:
      'Se cortó la conexión y tu shell terminó. La próxima vez puede seguir activa en el servidor.',
    shellInUse:
      'Las pestañas nuevas seguirán activas. Esta shell ya estaba en uso, así que aún terminará si se corta la conexión.',
    shellLost:
      'Tu shell ya no está en el servidor, que quizá se reinició. Esta es una nueva.',
    tmuxMissing:
      'Esta shell terminará si se corta la conexión. Instala tmux en el servidor para mantenerla activa.',
    tmuxTooOld:
      'Esta shell terminará si se corta la conexión. Actualiza tmux en el servidor a la versión 3.2 o posterior para mantenerla activa.',
    tmuxFailed:
      'Esta shell terminará si se corta la conexión, porque tmux no pudo iniciarse. Comprueba que funciona y que puedes escribir en tu directorio personal.',
  },
};

export const shellsErrors: typeof en.shellsErrors = {
  shellAttachFailed:
    'Puede que tu shell siga en el servidor, pero tmux no respondió. Inténtalo de nuevo o cierra la pestaña para terminarla.',
};
