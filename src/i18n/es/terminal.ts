import type * as en from '../en/terminal';

export const terminal: typeof en.terminal = {
  page: 'Pantalla del terminal',
  input: 'Entrada del terminal',
  tabs: {
    list: 'Pestañas del terminal',
    open: 'Nueva pestaña',
    close: 'Cerrar pestaña',
    closeTitle: '¿Cerrar {{name}}?',
    closeMessage:
      'Se terminarán la shell y los programas que se ejecutan en ella.',
    newOutput: 'Salida nueva',
  },
  states: {
    detached: 'Activo en el servidor',
    connecting: 'Conectando',
    connected: 'Conectado',
    reconnecting: 'Reconectando',
    failed: 'Error de conexión',
    ended: 'Finalizado',
  },
  status: {
    connecting: 'Conectando con {{name}}…',
    reconnecting:
      'Reconectando (intento {{attempt}}). Las teclas no se envían.',
    failed: 'No se pudo abrir un terminal',
    editHost: 'Editar servidor',
    ended: 'La sesión ha terminado.',
    endedWithCode: 'La sesión terminó con el código de salida {{exitCode}}.',
    restart: 'Reiniciar',
  },
  menu: {
    open: 'Opciones del terminal',
    largerText: 'Texto más grande',
    smallerText: 'Texto más pequeño',
  },
  keys: {
    row: 'Teclas adicionales',
    ArrowLeft: 'Flecha izquierda',
    ArrowDown: 'Flecha abajo',
    ArrowUp: 'Flecha arriba',
    ArrowRight: 'Flecha derecha',
    shiftTab: 'Mayús-Tab',
    Home: 'Inicio',
    End: 'Fin',
    PageUp: 'RePág',
    PageDown: 'AvPág',
    off: 'Desactivada',
    once: 'Activa para la siguiente tecla',
    locked: 'Bloqueada',
    lockHint: 'Mantén pulsado para bloquear',
    showKeyboard: 'Mostrar teclado',
    hideKeyboard: 'Ocultar teclado',
  },
  compose: {
    open: 'Redactar',
    field: 'Comando',
    run: 'Ejecutar',
    insert: 'Insertar sin ejecutar',
    restore: 'Recuperar el último comando',
    close: 'Cerrar el cuadro de redacción',
  },
  find: {
    open: 'Buscar',
    field: 'Buscar en el terminal',
    older: 'Coincidencia anterior',
    newer: 'Coincidencia siguiente',
    close: 'Cerrar búsqueda',
    position: '{{position}} de {{total}}',
    tooMany: '{{total}}+',
    none: 'Sin resultados',
  },
  paste: {
    action: 'Pegar',
    title_one: '¿Pegar y ejecutar esta línea?',
    title_other: '¿Pegar {{count}} líneas?',
    message: 'Cada línea puede ejecutarse como un comando en cuanto llegue.',
  },
  selection: {
    selectAll: 'Seleccionar todo',
    clear: 'Quitar selección',
  },
  link: {
    title: 'Enlace',
    open: 'Abrir enlace',
    copy: 'Copiar enlace',
  },
  jumpToEnd: 'Ir al final',
};

export const terminalErrors: typeof en.terminalErrors = {};
