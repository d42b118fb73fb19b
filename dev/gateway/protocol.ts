import { RpcSession } from 'capnweb';

export const GATEWAY_PATH = '/gateway';

/** The libraries' default limits would refuse files that the phone accepts. */
export const MAX_MESSAGE_BYTES = 512 * 1024 * 1024;

const HEADER_BYTES = 4;

export interface FrameTransport {
  send(frame: ArrayBuffer): void;
  /** Rejects once the socket has closed. */
  receive(): Promise<ArrayBuffer>;
  abort(reason: unknown): void;
}

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** A frame is the length of the JSON, the JSON, and then its byte arrays, which saves base64. */
function encodeFrame(message: unknown): ArrayBuffer {
  const attachments: Uint8Array[] = [];
  // Matches capnweb's ["bytes", array], because a Buffer's toJSON would run before the replacer.
  const json = JSON.stringify(message, (_key, value) => {
    if (Array.isArray(value) && value[1] instanceof Uint8Array) {
      attachments.push(value[1]);
      return value.with(1, { $byteLength: value[1].length });
    }
    return value;
  });
  const parts = [encoder.encode(json), ...attachments];
  const frame = new Uint8Array(
    parts.reduce((length, part) => length + part.length, HEADER_BYTES),
  );
  new DataView(frame.buffer).setUint32(0, parts[0]!.length);
  let offset = HEADER_BYTES;
  for (const part of parts) {
    frame.set(part, offset);
    offset += part.length;
  }
  return frame.buffer;
}

function decodeFrame(frame: ArrayBuffer): unknown {
  let offset = HEADER_BYTES;
  function readPart(length: number): Uint8Array {
    const part = new Uint8Array(frame, offset, length);
    offset += length;
    return part;
  }
  const json = decoder.decode(readPart(new DataView(frame).getUint32(0)));
  if (!json.includes('$byteLength')) {
    // A reviver would slow down large listings, which hold no bytes.
    return JSON.parse(json);
  }
  return JSON.parse(json, (_key, value) =>
    value?.$byteLength === undefined ? value : readPart(value.$byteLength),
  );
}

export function createRpcSession(frames: FrameTransport, localMain?: unknown) {
  return new RpcSession(
    {
      encodingLevel: 'jsonCompatibleWithBytes',
      send: message => frames.send(encodeFrame(message)),
      receive: async () => decodeFrame(await frames.receive()),
      abort: reason => frames.abort(reason),
    },
    localMain,
    { limits: { maxMessageSize: MAX_MESSAGE_BYTES } },
  );
}
