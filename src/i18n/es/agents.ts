import type * as en from '../en/agents';

export const agents: typeof en.agents = {
  failures: {
    providerError:
      'El proveedor no completó la solicitud. No se ha reintentado.',
    sessionGone:
      'Esta sesión ya no está en el servidor o no se puede reanudar. Tu historial se conserva y puedes seguir en una sesión nueva.',
    sessionBusy:
      'Esta sesión está abierta en una terminal. Cierra allí el agente y vuelve a enviar tu mensaje.',
    sandboxUnavailable:
      'El entorno aislado de Codex no arranca en este servidor, así que no se ejecutó nada. Instala bubblewrap y permite los espacios de nombres de usuario sin privilegios, o usa Claude Code.',
    cliOutdated:
      'El agente de este servidor es demasiado antiguo. Actualízalo desde su pantalla de configuración.',
    cliFailed: 'El agente terminó con un error.',
  },
};

export const agentsErrors: typeof en.agentsErrors = {
  agentChatNotFound: 'Este chat se ha eliminado.',
  agentImageMissing: 'Esta imagen ya no está en el servidor.',
  agentInstructionTooLong:
    'Un mensaje admite hasta {{limit, number}} caracteres. Pon el texto en un archivo y pide al agente que lo lea.',
  agentLogTooNew:
    'Este chat se inició con una versión más reciente de Paguro. Actualiza la app para continuarlo.',
  agentNotReady:
    '{{name}} no está instalado o no tiene sesión iniciada en este servidor. Tu mensaje se enviará cuando lo configures.',
  agentProjectMissing:
    'La carpeta {{path}} no está en el servidor. Créala, o cancela el mensaje y elige otra.',
  agentProjectReadOnly:
    'Las imágenes se suben a {{path}}, donde no puedes escribir. Cancela el mensaje y quita sus imágenes o elige otra carpeta.',
  agentScriptFailed:
    'El servidor no pudo ejecutar el agente. Comprueba que puedes escribir en tu carpeta personal y que el disco no está lleno. {{detail}}',
  agentSessionNotStarted:
    'Este chat aún no tiene sesión. Envía un mensaje primero.',
  agentTerminalNeedsSignIn:
    'Tu clave de API guardada solo sirve en el chat. Para continuar en la terminal, inicia sesión antes desde Configurar agente.',
  agentTooManyImages:
    'Un mensaje admite hasta {{limit}} imágenes. Quita una primero.',
  apiKeyInvalid:
    'Eso no es una clave de API completa. Vuelve a copiarla desde tu proveedor.',
  apiKeyMissing:
    'Tu clave de API ya no está en este dispositivo. Vuelve a introducirla en Ajustes.',
};
