import type * as en from '../en/editor';

export const editor: typeof en.editor = {
  title: 'Editor',
  content: 'Contenido del archivo',
  openFiles: 'Archivos abiertos',
  unsaved: 'Cambios sin guardar',
  closeTab: 'Cerrar pestaña',
  emptyTitle: 'No hay archivos abiertos',
  emptyMessage: 'Toca un archivo en Archivos para editarlo aquí.',
  leave: 'Cerrar el editor',
  openFailed: 'No se pudo abrir este archivo',
  notSaved: 'Sin guardar. {{cause}}',
  draftFailing:
    'Este dispositivo no pudo almacenar tus cambios y los perderías al cerrar la app. Guarda ahora o libera espacio.',
  hostDeleted:
    'El servidor de este archivo se eliminó. Exporta tu texto para conservarlo.',
  discardTitle: '¿Descartar tus cambios en {{name}}?',
  discardMessage: 'No se han guardado en el servidor.',
  goToLine: 'Ir a la línea',
  lineNumber: 'Número de línea',
  wrapLines: 'Ajustar las líneas largas',
  unwrapLines: 'No ajustar las líneas',
  copyAll: 'Copiar todo el texto',
  export: 'Exportar',
  reload: 'Recargar',
  chooseEncoding: 'Elegir codificación',
  reopenWithEncoding: 'Reabrir con otra codificación',
  encodingMessage:
    'El archivo se lee y se guarda con la codificación que elijas.',
  encodings: {
    'UTF-8': 'Unicode',
    'ISO-8859-1': 'Europa occidental (Latin-1)',
    'Windows-1252': 'Europa occidental',
    'ISO-8859-15': 'Europa occidental con €',
    'UTF-16LE': 'Unicode, como lo escribe Windows',
    'UTF-16BE': 'Unicode, big-endian',
    'ISO-8859-2': 'Europa central',
    'Windows-1250': 'Europa central',
    'Windows-1251': 'Cirílico',
    'KOI8-R': 'Ruso',
    Shift_JIS: 'Japonés',
    'EUC-JP': 'Japonés',
    GB18030: 'Chino simplificado',
    Big5: 'Chino tradicional',
    'EUC-KR': 'Coreano',
  },
  keys: 'Teclas del editor',
  commands: {
    undo: 'Deshacer',
    redo: 'Rehacer',
    indent: 'Tab',
    cursorLeft: 'Cursor a la izquierda',
    cursorRight: 'Cursor a la derecha',
    findNext: 'Coincidencia siguiente',
    findPrevious: 'Coincidencia anterior',
    replaceNext: 'Reemplazar',
    replaceAll: 'Reemplazar todo',
  },
  find: {
    open: 'Buscar y reemplazar',
    close: 'Cerrar la búsqueda',
    search: 'Buscar',
    replace: 'Reemplazar por',
    isRegex: 'Expresión regular',
    isCaseSensitive: 'Distinguir mayúsculas',
    none: 'Ninguna',
    invalid: 'No válida',
  },
  conflict: {
    title: '{{name}} cambió en el servidor',
    message:
      'Se modificó después de que lo abrieras. Aún no se ha guardado nada.',
    compare: 'Comparar',
    compareHint: 'Ver primero las diferencias',
    overwrite: 'Sobrescribir',
    overwriteHint: 'Reemplazar la versión del servidor por la tuya',
    reloadHint: 'Usar la versión del servidor y perder tus cambios',
    legend:
      'Recargar conserva las líneas del servidor (-). Sobrescribir conserva las tuyas (+).',
    compareFailed: 'No se pudieron comparar las versiones',
    sameTitle: 'El texto es el mismo',
    sameMessage: 'Solo cambian los finales de línea.',
    deletedTitle: '{{name}} ya no está en el servidor',
    deletedMessage: 'Se eliminó o se movió después de que lo abrieras.',
    recreate: 'Crearlo de nuevo',
  },
  recovery: {
    notice:
      'Se interrumpió un guardado y el archivo del servidor puede estar incompleto. Su versión anterior se conserva hasta que cierres esta pestaña.',
    action: 'Recuperar',
    title: 'Recuperar {{name}}',
    saveAgain: 'Guardar de nuevo',
    restore: 'Restaurar la versión anterior',
    restoreHint: 'Reemplaza el archivo del servidor. Tus cambios siguen aquí.',
    export: 'Exportar la versión anterior',
  },
  snippets: {
    title: 'Fragmentos',
    add: 'Nuevo fragmento',
    edit: 'Editar fragmento',
    delete: 'Eliminar fragmento',
    manage: 'Gestionar fragmentos',
    emptyTitle: 'Aún no hay fragmentos',
    emptyMessage:
      'Guarda el texto que escribes a menudo e insértalo con un toque.',
    body: 'Texto',
    language: 'Lenguaje',
    languageHint:
      'Opcional, como Python o Shell. Los fragmentos del lenguaje del archivo abierto aparecen primero.',
  },
};

export const editorErrors: typeof en.editorErrors = {
  fileIsBinary:
    'Es un archivo binario, no de texto. Descárgalo para abrirlo en otra app.',
  fileTooLargeToEdit:
    'El archivo supera los {{limit}} MB y es demasiado grande para editarlo aquí.',
  fileEncodingMismatch:
    'El archivo no es texto {{encoding}} válido. Elige la codificación con la que se escribió.',
  characterNotEncodable:
    '{{encoding}} no puede representar «{{character}}» en la línea {{line}}. Quítalo o cámbialo.',
  draftUnreadable:
    'No se puede leer la copia de esta pestaña en el dispositivo. Cierra la pestaña y abre el archivo de nuevo.',
  tooManyDifferences:
    'Son demasiado distintas. Para conservar ambas, vuelve y exporta tu texto antes de recargar.',
  lineNumberInvalid: 'Escribe un número de línea, como 120.',
  snippetNameRequired: 'Escribe un nombre.',
  snippetNameTooLong: 'Usa 100 caracteres como máximo.',
  snippetBodyRequired: 'Escribe el texto que se insertará.',
  snippetBodyTooLong: 'Usa 100.000 caracteres como máximo.',
};
