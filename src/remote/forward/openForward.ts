import type {
  ForwardListener,
  ForwardOptions,
  PortForward,
} from '../../platform/remote/forward';
import type { OpenStream } from '../tcp';

export async function openForward(
  _openStream: OpenStream,
  _options: ForwardOptions,
  _listener: ForwardListener,
): Promise<PortForward> {
  throw new Error('openForward is not implemented');
}
