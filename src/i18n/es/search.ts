import type * as en from '../en/search';

export const search: typeof en.search = {
  directory: 'Carpeta',
  browse: 'Explorar carpetas',
  query: 'Texto a buscar',
  matchCase: 'Mayúsculas',
  regex: 'Regex',
  stop: 'Detener',
  results: 'Coincidencias',
  idleTitle: 'Busca en este proyecto',
  idleMessage:
    'Encuentra texto en todos los archivos de la carpeta, directamente en el servidor.',
  noMatchesTitle: 'Sin coincidencias',
  noMatchesMessage: 'Revisa el texto, la carpeta y las opciones.',
  failed: 'La búsqueda falló',
  searching: 'Buscando…',
  complete_one: '{{count}} coincidencia',
  complete_other: '{{count}} coincidencias',
  cancelled_one: 'Se detuvo tras {{count}} coincidencia.',
  cancelled_other: 'Se detuvo tras {{count}} coincidencias.',
  limit:
    'Se muestran las primeras {{count}} coincidencias. Acota la búsqueda para ver el resto.',
  warning: 'No se pudieron leer algunos archivos, como {{detail}}',
};

export const searchErrors: typeof en.searchErrors = {
  projectDirectoryUnavailable:
    '{{path}} no es una carpeta que esta cuenta pueda abrir. Elige otra.',
  searchQueryInvalid: 'Escribe una sola línea de texto para buscar.',
  searchFailed: 'El servidor no pudo hacer esta búsqueda:\n{{detail}}',
};
