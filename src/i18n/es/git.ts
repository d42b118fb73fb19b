import type * as en from '../en/git';

export const git: typeof en.git = {
  refresh: 'Actualizar',
  statusFailed: 'No se pudo leer el repositorio',
  notRepositoryTitle: 'Aquí no hay un repositorio Git',
  chooseDirectory: 'Elegir una carpeta',
  detached: 'HEAD desacoplado',
  detachedHint: 'Cambia a una rama en la terminal para traer o enviar cambios.',
  noCommits: 'Aún no hay commits',
  noUpstream: 'Aún sin publicar',
  upstreamGone: '{{upstream}} no está en el remoto',
  divergence: '{{ahead}} por delante, {{behind}} por detrás de {{upstream}}',
  pull: 'Traer (pull)',
  push: 'Enviar (push)',
  merge: 'Fusionar',
  commit: 'Hacer commit',
  commitMessage: 'Mensaje del commit',
  clean: 'No hay cambios pendientes.',
  truncated: 'Hay más cambios de los que caben en esta lista.',
  areas: {
    conflicted: 'Conflictos ({{count}})',
    staged: 'Preparados ({{count}})',
    unstaged: 'Cambios ({{count}})',
  },
  kinds: {
    added: 'Añadido',
    modified: 'Modificado',
    deleted: 'Eliminado',
    renamed: 'Antes era {{originalPath}}',
    untracked: 'Sin seguimiento',
    conflicted: 'En conflicto',
  },
  stage: 'Preparar {{path}}',
  unstage: 'Quitar {{path}} de preparados',
  stageAll: 'Preparar todo',
  unstageAll: 'Quitar de preparados',
  resolveTitle: '¿Marcar {{path}} como resuelto?',
  resolveMessage:
    'Se prepara tal como está ahora, con las marcas de conflicto que aún tenga.',
  resolve: 'Marcar como resuelto',
  stopWaiting: 'Dejar de esperar',
  running: {
    commit: 'Haciendo commit…',
    pull: 'Trayendo cambios…',
    push: 'Enviando cambios…',
  },
  succeeded: {
    commit: 'Commit hecho.',
    pull: 'Cambios traídos.',
    push: 'Cambios enviados.',
  },
  unknown: {
    commit:
      'Paguro no sabe si se hizo el commit. Revisa el último commit antes de volver a intentarlo.',
    pull: 'Paguro no sabe si el pull terminó. Revisa la rama antes de volver a intentarlo.',
    push: 'Paguro no sabe si el push terminó. Revisa la rama antes de volver a intentarlo.',
  },
  diff: {
    failed: 'No se pudieron leer los cambios',
    openInEditor: 'Abrir en el editor',
    emptyTitle: 'No hay líneas que mostrar',
    emptyMessage:
      'El archivo es binario o está vacío, o solo cambiaron su nombre o sus permisos.',
    truncated: 'Las diferencias son muy grandes: solo se muestra el primer MB.',
  },
};

export const gitErrors: typeof en.gitErrors = {
  gitMissing:
    'Git no está instalado en este servidor. Instálalo y vuelve a intentarlo.',
  gitNotRepository: 'Elige una carpeta dentro de un repositorio.',
  gitFailed: 'Git informó de un error:\n{{detail}}',
  gitIdentityMissing:
    'Git no conoce tu nombre ni tu correo en este servidor. Define user.name y user.email con git config en la terminal.',
  gitNothingStaged: 'No hay nada preparado. Prepara antes un archivo.',
  gitCredentialsNeeded:
    'El servidor no pudo acceder al remoto sin preguntarte. Configura allí una clave o un gestor de credenciales, o usa la terminal.\n{{detail}}',
  gitBranchesDiverged:
    'Tanto tu rama como el remoto tienen commits nuevos. Fusiónalos aquí o haz un rebase en la terminal.',
  gitPushBehind:
    'El remoto tiene commits que te faltan. Tráelos y vuelve a enviar.',
  gitNoUpstream:
    'Esta rama no tiene una rama remota de la que traer cambios. Envíala primero.',
  gitNoRemote:
    'Este repositorio no tiene un remoto predeterminado. Añade uno llamado origin en la terminal.',
  gitMergeConflict:
    'La fusión tiene conflictos. Edita cada archivo de Conflictos, prepáralo y haz commit.',
  gitRebaseConflict:
    'El rebase se detuvo en un conflicto. Edita y prepara cada archivo y ejecuta git rebase --continue en la terminal.',
};
