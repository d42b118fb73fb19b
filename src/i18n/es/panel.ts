import type * as en from '../en/panel';

export const panel: typeof en.panel = {
  failed: 'No se pudo leer el estado del servidor',
  unavailable: 'No disponible',
  stale: 'Estos datos son del {{time}}.',
  system: 'Sistema',
  uptime: 'Tiempo activo',
  duration: '{{hours}} h {{minutes}} min',
  durationWithDays: '{{days}} d {{hours}} h {{minutes}} min',
  load: 'Carga',
  loadPeriods: '1, 5 y 15 minutos',
  cpuCount_one: '{{count}} CPU',
  cpuCount_other: '{{count}} CPU',
  memory: 'Memoria',
  swap: 'Intercambio',
  usage: '{{used}} de {{total}}',
  percent: '{{value}} %',
  disks: 'Discos',
  processes: 'Procesos principales',
  cpuUnavailable:
    'El uso de CPU no está disponible porque este servidor no lo indica.',
  cpu: '{{value}} % CPU',
  pid: 'PID {{pid}}',
};

export const panelErrors: typeof en.panelErrors = {};
